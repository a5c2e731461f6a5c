import { Anchor, Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { getErrorCode } from '@shelfroute/core/errors';
import { emailSchema } from '@shelfroute/core/records/fields';
import { useTranslation } from 'react-i18next';

import { isRetryable, SignInAlert } from './SignInAlert';
import { type SentCode, useRequestCode } from './useRequestCode';

interface EmailFormProps {
  initialEmail: string;
  onSent: (sentCode: SentCode) => void;
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps) {
  const { t } = useTranslation(['signIn', 'common']);
  const requestCode = useRequestCode(onSent);
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: {
      email: (email) => (emailSchema.safeParse(email).success ? null : t('invalidEmail')),
    },
  });
  const { error, variables: requestedEmail } = requestCode;
  // After these errors an earlier request may have delivered a code that is still valid.
  const mayHaveCode = ['rate_limited', 'timeout'].includes(getErrorCode(error));

  return (
    <form
      noValidate
      onSubmit={form.onSubmit(({ email }) => requestCode.mutate(emailSchema.parse(email)))}
    >
      <Stack>
        <div>
          <Title order={1}>{t('title')}</Title>
          <Text c="dimmed" mt="xs">
            {t('emailInstruction')}
          </Text>
        </div>
        <TextInput
          label={t('email')}
          type="email"
          autoComplete="email"
          size="md"
          autoFocus
          {...form.getInputProps('email')}
        />
        <SignInAlert error={error} />
        <Button type="submit" size="md" loading={requestCode.isPending}>
          {isRetryable(error) ? t('common:action.retry') : t('sendCode')}
        </Button>
        {mayHaveCode && requestedEmail && (
          <Anchor
            component="button"
            type="button"
            size="sm"
            onClick={() => onSent({ email: requestedEmail, resendAt: Date.now() })}
          >
            {t('haveCode')}
          </Anchor>
        )}
      </Stack>
    </form>
  );
}
