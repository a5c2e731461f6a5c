import { Alert, Button, Group, Text, TextInput } from '@mantine/core';
import {
  createExchangePasswordContract,
  type IntegrationOverview,
} from '@shelfroute/core/callables/integration';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatters } from '../../hooks/useFormatters';
import { CopyField } from './CopyField';
import { useRefreshOverview } from './useOverview';

/** What a 1C administrator enters in "exchange with site". */
export function ExchangeCredentials({ overview }: { overview: IntegrationOverview }) {
  const { t } = useTranslation('integration');
  const { formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const create = useCallable(createExchangePasswordContract, { onSuccess: useRefreshOverview() });
  const { exchange_url, has_exchange_password, settings } = overview;
  const { org_id, last_sign_in_at } = settings;

  function requestPassword() {
    if (!has_exchange_password) return create.mutate({});
    confirm({
      title: t('oneC.replaceTitle'),
      message: t('oneC.replaceMessage'),
      confirmLabel: t('oneC.replace'),
      isDestructive: true,
      onConfirm: () => create.mutate({}),
    });
  }

  return (
    <>
      <CopyField label={t('oneC.address')} value={exchange_url} />
      <CopyField label={t('oneC.user')} value={org_id} />
      <Group align="flex-end" gap="sm" wrap="nowrap">
        {create.data ? (
          <CopyField label={t('oneC.password')} value={create.data.password} />
        ) : (
          <TextInput
            label={t('oneC.password')}
            placeholder={t(has_exchange_password ? 'oneC.hidden' : 'oneC.missing')}
            flex={1}
            readOnly
          />
        )}
        <Button
          variant={has_exchange_password ? 'default' : 'filled'}
          loading={create.isPending}
          onClick={requestPassword}
        >
          {t(has_exchange_password ? 'oneC.replace' : 'oneC.create')}
        </Button>
      </Group>
      {create.data && (
        <Alert color="warning" role="status">
          {t('oneC.shownOnce')}
        </Alert>
      )}
      <Text size="sm" c={last_sign_in_at ? 'success' : 'dimmed'}>
        {last_sign_in_at
          ? t('oneC.lastSignIn', { time: formatDateTime(last_sign_in_at) })
          : t('oneC.noSignIn')}
      </Text>
    </>
  );
}
