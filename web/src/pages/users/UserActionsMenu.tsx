import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiEmailFastOutline,
  mdiPencilOutline,
} from '@mdi/js';
import { resendInvitationContract, updateUserContract } from '@shelfroute/core/callables/users';
import type { User } from '@shelfroute/core/records/user';
import { useTranslation } from 'react-i18next';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function UserActionsMenu({ user }: { user: User }) {
  const name = user.full_name;
  const { t } = useTranslation(['users', 'common']);
  const [, setParameters] = useUrlParameters();
  const confirm = useConfirm();
  const resend = useCallable(resendInvitationContract, {
    successMessage: t('invite.sent', { email: user.email }),
  });
  const update = useCallable(updateUserContract, {
    successMessage: (_, { active }) => t(active ? 'activate.done' : 'deactivate.done', { name }),
  });

  function requestDeactivation() {
    confirm({
      title: t('deactivate.title'),
      message: t('deactivate.message', { name }),
      confirmLabel: t('deactivate.action'),
      isDestructive: true,
      onConfirm: () => update.mutate({ ...user, active: false }),
    });
  }

  return (
    <RowMenu
      label={t('actionsFor', { name })}
      actions={[
        {
          label: t('common:action.edit'),
          icon: mdiPencilOutline,
          onClick: () => setParameters({ user: user.id }),
        },
        user.active && {
          label: t('invite.resend'),
          icon: mdiEmailFastOutline,
          onClick: () => resend.mutate({ user_id: user.id }),
        },
        user.active
          ? {
              label: t('deactivate.action'),
              icon: mdiAccountOffOutline,
              isDestructive: true,
              onClick: requestDeactivation,
            }
          : {
              label: t('activate.action'),
              icon: mdiAccountCheckOutline,
              onClick: () => update.mutate({ ...user, active: true }),
            },
      ]}
    />
  );
}
