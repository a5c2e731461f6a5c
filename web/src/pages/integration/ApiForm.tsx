import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  type IntegrationOverview,
  updateIntegrationContract,
} from '@shelfroute/core/callables/integration';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorAlert } from '../../components/ErrorAlert';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useSchemaValidator } from '../../hooks/useSchemaValidator';
import { getErrorMessage } from '../../locales/getErrorMessage';
import { useConnectionTest } from './useConnectionTest';
import { useSwitchTransport } from './useSwitchTransport';

const formSchema = updateIntegrationContract.request.extend({
  api_url: z.string().trim().min(1).pipe(z.url()),
});

interface ApiFormProps {
  overview: IntegrationOverview;
  /** The form stays mounted behind the other connections' setup, so that its input is kept. */
  isVisible: boolean;
}

export function ApiForm({ overview: { settings, has_api_token }, isVisible }: ApiFormProps) {
  const { t } = useTranslation(['integration', 'common']);
  const form = useForm({
    initialValues: { api_url: settings.api_url, api_token: '' },
    validate: useSchemaValidator(formSchema),
  });
  const test = useConnectionTest('json_api', { isErrorInline: true });
  const { switchTransport, isPending } = useSwitchTransport(settings.transport, ({ api_url }) => {
    form.setInitialValues({ api_url: api_url ?? '', api_token: '' });
    form.reset();
    test.mutate({});
  });

  return (
    <>
      {form.isDirty() && <UnsavedChangesGuard />}
      {isVisible && (
        <form
          noValidate
          onSubmit={form.onSubmit(({ api_url, api_token }) =>
            switchTransport({ transport: 'json_api', api_url, api_token: api_token || undefined }),
          )}
        >
          <Stack>
            <TextInput
              label={t('api.address')}
              placeholder="https://crm.example.com/shelfroute"
              type="url"
              required
              {...form.getInputProps('api_url')}
            />
            <PasswordInput
              label={t('api.token')}
              description={t(has_api_token ? 'api.tokenStored' : 'api.tokenHint')}
              autoComplete="new-password"
              {...form.getInputProps('api_token')}
            />
            {test.isError && <ErrorAlert message={getErrorMessage(test.error)} />}
            <Button type="submit" w="fit-content" loading={isPending || test.isPending}>
              {settings.transport === 'json_api'
                ? t('common:action.save')
                : t('transport.json_api.activate')}
            </Button>
          </Stack>
        </form>
      )}
    </>
  );
}
