import { getErrorCode } from '@shelfroute/core/errors';
import { emailSchema } from '@shelfroute/core/records/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { TextField } from '../../components/base/TextField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSignIn } from '../../hooks/useSession';
import { isConnectionError } from './isConnectionError';
import { SignInLayout } from './SignInLayout';

interface Props {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (resendDelayS: number) => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: Props) {
  const { t } = useTranslation(['signIn', 'common']);
  const getErrorMessage = useErrorMessage();
  const { requestCode } = useSignIn();
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const requestError = requestCode.error ? getErrorMessage(requestCode.error) : undefined;
  const mayHaveCode = ['timeout', 'rate_limited'].includes(getErrorCode(requestCode.error));

  function handleChangeText(text: string) {
    setIsEmailInvalid(false);
    requestCode.reset();
    onChangeEmail(text);
  }

  function handleSubmit() {
    if (!emailSchema.safeParse(email).success) return setIsEmailInvalid(true);
    requestCode.mutate({ email }, { onSuccess: (response) => onCodeSent(response.resend_delay_s) });
  }

  return (
    <SignInLayout
      title={t('email.title')}
      message={t('email.message')}
      footer={
        <Button
          label={isConnectionError(requestCode.error) ? t('common:retry') : t('email.submit')}
          isLoading={requestCode.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={requestCode.isPending}
        value={email}
        error={isEmailInvalid ? t('email.invalid') : requestError}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {mayHaveCode && (
        <Button variant="text" label={t('email.haveCode')} onPress={() => onCodeSent(0)} />
      )}
    </SignInLayout>
  );
}
