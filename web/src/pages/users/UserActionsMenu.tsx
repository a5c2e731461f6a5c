import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiAccountSwitchOutline,
  mdiEmailFastOutline,
} from '@mdi/js';
import { resendInvitationContract, updateUserContract } from '@shelfroute/core/callables/users';
import type { User } from '@shelfroute/core/records/user';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useToggleAction } from '../../hooks/useToggleAction';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function UserActionsMenu({ user }: { user: User }) {
  const name = user.full_name;
  const { t } = useTranslation('users');
  const [, setParameters] = useUrlParameters();

  const navigate = useNavigate();
  const resend = useCallable(resendInvitationContract, {
    successMessage: t('invite.sent', { email: user.email }),
  });
  const update = useCallable(updateUserContract, {
    successMessage: (_, { active }) => t(active ? 'activate.done' : 'deactivate.done', { name }),
  });
  const toggleAction = useToggleAction({
    isEnabled: user.active,
    enable: { label: t('activate.action'), icon: mdiAccountCheckOutline },
    disable: {
      label: t('deactivate.action'),
      icon: mdiAccountOffOutline,
      title: t('deactivate.title'),
      message: t('deactivate.message', { name }),
    },
    onChange: (active) => update.mutate({ ...user, active }),
  });

  return (
    <RowMenu
      label={t('actionsFor', { name })}
      onEdit={() => setParameters({ user: user.id })}
      actions={[
        user.active && {
          label: t('invite.resend'),
          icon: mdiEmailFastOutline,
          onClick: () => resend.mutate({ user_id: user.id }),
        },
        user.role === 'worker' && {
          label: t('handOver'),
          icon: mdiAccountSwitchOutline,
          onClick: () => void navigate(`/tasks?worker=${user.id}&handover=1`),
        },
        toggleAction,
      ]}
    />
  );
}
