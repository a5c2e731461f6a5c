import { Group, Select, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { saveOutletContract } from '@shelfroute/core/callables/outlets';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { type Outlet, OUTLET_TYPES } from '@shelfroute/core/records/outlet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { RegionSelect } from '../../components/RegionSelect';
import { useCallable } from '../../hooks/useCallable';
import { useSchemaValidator } from '../../hooks/useSchemaValidator';
import { useSession } from '../../hooks/useSession';
import { type OutletFormValues, toOutletFormValues, toSaveOutletRequest } from './outletFormValues';
import { PositionFields } from './PositionFields';

interface OutletFormProps {
  /** Undefined for a new outlet. */
  outlet: Outlet | undefined;
  outlets: Outlet[];
  onClose: () => void;
}

export function OutletForm({ outlet, outlets, onClose }: OutletFormProps) {
  const { t } = useTranslation(['outlets', 'domain', 'common']);
  const { user, organisation } = useSession();
  const [initialValues] = useState(() =>
    toOutletFormValues(outlet, user.region ?? UNASSIGNED_REGION),
  );
  const validateRequest = useSchemaValidator(saveOutletContract.request);
  const form = useForm({
    initialValues,
    validate: (values) => validateRequest(toSaveOutletRequest(values)),
  });
  const save = useCallable(saveOutletContract, {
    isErrorInline: true,
    successMessage: (_, { name }) => t('saved', { name }),
    onSuccess: onClose,
  });
  const getFieldProps = (field: Exclude<keyof OutletFormValues, 'id' | 'region'>) => ({
    label: t(`field.${field}`),
    ...form.getInputProps(field),
  });

  return (
    <FormModal
      title={t(outlet ? 'edit' : 'create')}
      size={960}
      submitLabel={t('common:action.save')}
      isDirty={form.isDirty()}
      isPending={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit((values) => save.mutate(toSaveOutletRequest(values)))}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <Stack gap="sm">
          <TextInput required data-autofocus {...getFieldProps('name')} />
          <TextInput {...getFieldProps('address')} />
          <Group align="flex-start" grow>
            <Select
              data={OUTLET_TYPES.map((value) => ({
                value,
                label: t(`domain:outletType.${value}`),
              }))}
              allowDeselect={false}
              {...getFieldProps('type')}
            />
            {organisation.regions.length > 0 && <RegionSelect {...form.getInputProps('region')} />}
          </Group>
          <Group align="flex-start" grow>
            <TextInput {...getFieldProps('contact_name')} />
            <TextInput {...getFieldProps('external_code')} />
          </Group>
          <TextInput {...getFieldProps('legal_name')} />
          <Group align="flex-start" grow>
            <TextInput {...getFieldProps('tax_number')} />
            <TextInput {...getFieldProps('tax_registration_code')} />
          </Group>
          <Textarea rows={2} {...getFieldProps('notes')} />
        </Stack>
        <PositionFields form={form} outlets={outlets} />
      </SimpleGrid>
    </FormModal>
  );
}
