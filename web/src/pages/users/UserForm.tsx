import { Group, Radio, Select, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { inviteUserContract, updateUserContract } from '@shelfroute/core/callables/users';
import { AppError } from '@shelfroute/core/errors';
import { LOCALES, UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { type Role, ROLES, type User } from '@shelfroute/core/records/user';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { RegionSelect } from '../../components/RegionSelect';
import { useCallable } from '../../hooks/useCallable';
import { useSchemaValidator } from '../../hooks/useSchemaValidator';
import { useSession } from '../../hooks/useSession';
import { notifyError, notifySuccess } from '../../notifications';
import { getRegionForRole, type UserFormValues } from './userFormValues';

interface UserFormProps {
  /** Undefined to invite someone. */
  user: User | undefined;
  onClose: () => void;
}

export function UserForm({ user, onClose }: UserFormProps) {
  const { t } = useTranslation(['users', 'domain', 'common']);
  const session = useSession();
  const form = useForm<UserFormValues>({
    initialValues: user ?? {
      email: '',
      full_name: '',
      role: 'worker',
      region: UNASSIGNED_REGION,
      locale: session.user.locale,
    },
    validate: useSchemaValidator(inviteUserContract.request),
  });
  const { role, region } = form.values;

  const update = useCallable(updateUserContract, {
    isErrorInline: true,
    successMessage: t('saved'),
    onSuccess: onClose,
  });
  const invite = useCallable(inviteUserContract, {
    isErrorInline: true,
    onSuccess: ({ is_email_sent }, { email }) => {
      notifySuccess(t(is_email_sent ? 'invite.sent' : 'invite.added', { email }));
      if (!is_email_sent) notifyError(new AppError('email_not_sent', 'inviteUser sent no e-mail'));
      onClose();
    },
  });

  function changeRole(newRole: Role) {
    form.setValues({ role: newRole, region: getRegionForRole(newRole, region) });
  }

  return (
    <FormModal
      title={t(user ? 'edit' : 'invite.title')}
      size="lg"
      submitLabel={t(user ? 'common:action.save' : 'invite.submit')}
      isDirty={form.isDirty()}
      isPending={update.isPending || invite.isPending}
      error={update.error ?? invite.error}
      onSubmit={form.onSubmit((values) =>
        user
          ? update.mutate({ ...values, id: user.id, active: user.active })
          : invite.mutate(values),
      )}
      onClose={onClose}
    >
      <TextInput
        label={t('field.full_name')}
        required
        data-autofocus
        {...form.getInputProps('full_name')}
      />
      <TextInput
        label={t('field.email')}
        type="email"
        required
        disabled={user !== undefined}
        description={!user && t('emailHint')}
        {...form.getInputProps('email')}
      />
      <Radio.Group label={t('field.role')} value={role} onChange={changeRole}>
        <Stack gap="sm" mt={4}>
          {ROLES.map((value) => (
            <Radio
              key={value}
              value={value}
              label={t(`domain:role.${value}`)}
              description={t(`roleHint.${value}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      <Group align="flex-start" grow>
        {session.organisation.regions.length > 0 && (
          <RegionSelect
            placeholder={t('domain:region.all')}
            disabled={role === 'admin'}
            clearable={role === 'manager'}
            allowDeselect={role === 'manager'}
            {...form.getInputProps('region')}
          />
        )}
        {!user && (
          <Select
            label={t('common:account.language')}
            data={LOCALES.map((value) => ({ value, label: t(`domain:language.${value}`) }))}
            allowDeselect={false}
            {...form.getInputProps('locale')}
          />
        )}
      </Group>
    </FormModal>
  );
}
