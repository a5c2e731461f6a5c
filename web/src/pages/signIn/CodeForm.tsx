import { Anchor, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { signInWithCode } from '@shelfroute/client/signIn';
import { SIGN_IN_CODE_LENGTH } from '@shelfroute/core/callables/auth';
import { formatTimer } from '@shelfroute/core/formatters';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../hooks/useDependencies';
import { isRetryable, SignInAlert } from './SignInAlert';
import { type SentCode, useRequestCode } from './useRequestCode';

interface CodeFormProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeForm({
  sentCode: { email, resendAt },
  onResent,
  onChangeEmail,
}: CodeFormProps) {
  const { t } = useTranslation(['signIn', 'common']);
  const dependencies = useDependencies();
  const [code, setCode] = useState('');
  const requestCode = useRequestCode(onResent);
  const signIn = useMutation({
    mutationFn: (code: string) => signInWithCode(dependencies, { email, code }),
    onMutate: () => requestCode.reset(),
    onError: (error) => {
      if (!isRetryable(error)) setCode('');
    },
  });

  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), 1000, { autoInvoke: true });
  const resendDelayS = Math.ceil((resendAt - now) / 1000);

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) signIn.mutate(digits);
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        signIn.mutate(code);
      }}
    >
      <Stack>
        <div>
          <Title order={1}>{t('codeTitle')}</Title>
          <Text c="dimmed" mt="xs" style={{ overflowWrap: 'anywhere' }}>
            {t('codeInstruction', { email })}
          </Text>
        </div>
        <TextInput
          label={t('code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          classNames={{ input: 'tabular' }}
          styles={{ input: { letterSpacing: '0.4em', fontWeight: 600 } }}
          autoFocus
          readOnly={signIn.isPending}
          value={code}
          onChange={(event) => changeCode(event.currentTarget.value)}
        />
        <SignInAlert error={requestCode.error ?? signIn.error} />
        <Button
          type="submit"
          size="md"
          loading={signIn.isPending || requestCode.isPending}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
        >
          {isRetryable(signIn.error) ? t('common:action.retry') : t('submit')}
        </Button>
        <Group justify="space-between">
          <Anchor component="button" type="button" size="sm" onClick={onChangeEmail}>
            {t('changeEmail')}
          </Anchor>
          {resendDelayS > 0 ? (
            <Text size="sm" c="dimmed" className="tabular">
              {t('resendIn', { time: formatTimer(resendDelayS) })}
            </Text>
          ) : (
            <Anchor
              component="button"
              type="button"
              size="sm"
              disabled={requestCode.isPending}
              onClick={() => requestCode.mutate(email)}
            >
              {t('resend')}
            </Anchor>
          )}
        </Group>
      </Stack>
    </form>
  );
}
