import { SIGN_IN_CODE_LENGTH } from '@shelfroute/core/callables/auth';
import { formatTimer } from '@shelfroute/core/formatters';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { useSnackbar } from '../../components/base/Snackbar';
import { TextField } from '../../components/base/TextField';
import { fontFamilies, fontSizes, spacing } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useSignIn } from '../../hooks/useSession';
import { isConnectionError } from './isConnectionError';
import { SignInLayout } from './SignInLayout';

interface Props {
  email: string;
  /** The instant from which the server sends another code. */
  resendAt: number;
  onCodeSent: (resendDelayS: number) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, resendAt, onCodeSent, onChangeEmail }: Props) {
  const { t } = useTranslation(['signIn', 'common']);
  const getErrorMessage = useErrorMessage();
  const { showMessage, showError } = useSnackbar();
  const { requestCode, verifyCode } = useSignIn();
  const [code, setCode] = useState('');
  const resendDelayS = Math.ceil((resendAt - useNow(1000)) / 1000);
  // After success the spinner stays until the session has loaded and replaces this screen.
  const isSigningIn = verifyCode.isPending || verifyCode.isSuccess;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (isSigningIn || digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate({ email, code: digits });
    else verifyCode.reset();
  }

  function handleCodeResent(response: { resend_delay_s: number }) {
    setCode('');
    verifyCode.reset();
    onCodeSent(response.resend_delay_s);
    showMessage('signIn:code.resent');
  }

  return (
    <SignInLayout
      title={t('code.title')}
      message={t('code.message', { email })}
      footer={
        <Button
          label={isConnectionError(verifyCode.error) ? t('common:retry') : t('code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSigningIn}
          onPress={() => verifyCode.mutate({ email, code })}
        />
      }
    >
      <TextField
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        placeholder={'–'.repeat(SIGN_IN_CODE_LENGTH)}
        value={code}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
        onChangeText={handleChangeText}
        style={styles.code}
      />
      <Button
        variant="text"
        label={
          resendDelayS > 0
            ? t('code.resendIn', { time: formatTimer(resendDelayS) })
            : t('code.resend')
        }
        isDisabled={resendDelayS > 0}
        isLoading={requestCode.isPending}
        onPress={() =>
          requestCode.mutate({ email }, { onSuccess: handleCodeResent, onError: showError })
        }
      />
      <Button variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fontFamilies.semiBold,
    fontSize: fontSizes.xl,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
