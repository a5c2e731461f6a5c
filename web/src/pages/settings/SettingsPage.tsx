import { Button, Group, Select, Stack, TagsInput, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { updateOrganisationContract } from '@shelfroute/core/callables/users';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { SectionCard } from '../../components/SectionCard';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCallable } from '../../hooks/useCallable';
import { useSchemaValidator } from '../../hooks/useSchemaValidator';
import { useSession } from '../../hooks/useSession';
import { listCurrencyOptions, listTimeZoneOptions } from './settingOptions';

export function SettingsPage() {
  const { t } = useTranslation(['settings', 'common']);
  const { user, organisation } = useSession();
  const { name, time_zone, currency, regions } = organisation;
  const timeZones = useMemo(() => listTimeZoneOptions(time_zone), [time_zone]);
  const currencies = useMemo(
    () => listCurrencyOptions(currency, user.locale),
    [currency, user.locale],
  );
  const form = useForm({
    initialValues: { name, time_zone, currency, regions },
    validate: useSchemaValidator(updateOrganisationContract.request),
  });
  const save = useCallable(updateOrganisationContract, {
    successMessage: t('saved'),
    onSuccess: (_, request) => form.resetDirty(request),
  });
  const selectProps = {
    searchable: true,
    allowDeselect: false,
    nothingFoundMessage: t('common:filter.noMatch'),
  };

  return (
    <Page title={t('title')}>
      {form.isDirty() && <UnsavedChangesGuard />}
      <form onSubmit={form.onSubmit((values) => save.mutate(values))} noValidate>
        <Stack maw={740}>
          <SectionCard title={t('organisation')}>
            <Stack>
              <TextInput
                label={t('name')}
                description={t('nameHint')}
                required
                {...form.getInputProps('name')}
              />
              <Group align="flex-start" grow>
                <Select
                  label={t('timeZone')}
                  description={t('timeZoneHint')}
                  data={timeZones}
                  {...selectProps}
                  {...form.getInputProps('time_zone')}
                />
                <Select
                  label={t('currency')}
                  description={t('currencyHint')}
                  data={currencies}
                  {...selectProps}
                  {...form.getInputProps('currency')}
                />
              </Group>
            </Stack>
          </SectionCard>
          <SectionCard title={t('regions')}>
            <TagsInput
              label={t('regionNames')}
              description={t('regionsHint')}
              placeholder={t('regionsPlaceholder')}
              styles={{ inputField: { minWidth: 260 } }}
              {...form.getInputProps('regions')}
            />
          </SectionCard>
          <Group gap="sm">
            <Button type="submit" loading={save.isPending}>
              {t('common:action.save')}
            </Button>
            {form.isDirty() && (
              <Button variant="default" onClick={form.reset}>
                {t('discard')}
              </Button>
            )}
          </Group>
        </Stack>
      </form>
    </Page>
  );
}
