import { Button, Group, NumberInput, Select, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { updateIntegrationContract } from '@shelfroute/core/callables/integration';
import {
  EXPORT_FORMATS,
  type IntegrationSettings,
  selectPriceType,
  type Transport,
} from '@shelfroute/core/records/integration';
import { mapValues, pickBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionSelect } from '../../components/RegionSelect';
import { SectionCard } from '../../components/SectionCard';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCallable } from '../../hooks/useCallable';
import { useSchemaValidator } from '../../hooks/useSchemaValidator';
import { useRefreshOverview } from './useOverview';

function toValues(settings: IntegrationSettings) {
  const { default_region, export_format, next_order_number, vat_rate } = settings;
  const price_type_id = selectPriceType(settings)?.id ?? null;
  return {
    default_region,
    export_format,
    next_order_number,
    price_type_id,
    vat_rate: vat_rate ?? '',
  };
}

export function OptionsCard({
  transport,
  settings,
}: {
  transport: Transport;
  settings: IntegrationSettings;
}) {
  const { t } = useTranslation(['integration', 'common']);
  const refreshOverview = useRefreshOverview();
  const validateRequest = useSchemaValidator(updateIntegrationContract.request);
  const form = useForm({ initialValues: toValues(settings) });
  const save = useCallable(updateIntegrationContract, {
    successMessage: t('saved'),
    onSuccess: () => {
      form.resetDirty();
      void refreshOverview();
    },
  });

  // Exports advance the order number and imports add price types while the page is open.
  const showSettings = useEffectEvent((current: IntegrationSettings) => {
    if (form.isDirty()) return;
    form.setValues(toValues(current));
    form.resetDirty(toValues(current));
  });
  useEffect(() => showSettings(settings), [settings]);

  const saveOptions = form.onSubmit((values) => {
    // Unchanged fields are left out, because the stored order number may have advanced.
    const changedValues = pickBy(values, (_, field) => form.isDirty(field));
    const request = mapValues(changedValues, (value) =>
      typeof value === 'string' && value === '' ? null : value,
    );
    const { data } = updateIntegrationContract.request.safeParse(request);
    if (data) save.mutate(data);
    else form.setErrors(validateRequest(request));
  });

  return (
    <SectionCard title={t('options.title')} h="100%">
      {form.isDirty() && <UnsavedChangesGuard />}
      <form onSubmit={saveOptions} noValidate>
        <Stack>
          {(transport !== 'json_api' || settings.price_types.length > 0) && (
            <Select
              label={t('options.priceType')}
              placeholder={t(
                settings.price_types.length > 0
                  ? 'options.choosePriceType'
                  : 'options.noPriceTypes',
              )}
              data={settings.price_types.map(({ id, name }) => ({ value: id, label: name }))}
              disabled={settings.price_types.length === 0}
              allowDeselect={false}
              {...form.getInputProps('price_type_id')}
            />
          )}
          <Group align="flex-end" grow>
            <NumberInput
              label={t('options.nextNumber')}
              allowDecimal={false}
              allowNegative={false}
              hideControls
              {...form.getInputProps('next_order_number')}
            />
            <NumberInput
              label={t('options.vatRate')}
              placeholder={t('options.noVat')}
              allowNegative={false}
              decimalScale={2}
              hideControls
              {...form.getInputProps('vat_rate')}
            />
          </Group>
          <RegionSelect
            description={t('options.regionHint')}
            {...form.getInputProps('default_region')}
          />
          {transport !== 'json_api' && (
            <Select
              label={t('options.format')}
              data={EXPORT_FORMATS.map((format) => ({
                value: format,
                label: t(`format.${format}`),
              }))}
              allowDeselect={false}
              {...form.getInputProps('export_format')}
            />
          )}
          <Button
            type="submit"
            variant={form.isDirty() ? 'filled' : 'default'}
            w="fit-content"
            loading={save.isPending}
          >
            {t('options.save')}
          </Button>
        </Stack>
      </form>
    </SectionCard>
  );
}
