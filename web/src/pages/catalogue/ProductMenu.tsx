import { mdiCancel, mdiPencilOutline, mdiRestore } from '@mdi/js';
import { saveProductContract } from '@shelfroute/core/callables/products';
import type { Product } from '@shelfroute/core/records/product';
import { useTranslation } from 'react-i18next';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function ProductMenu({ product }: { product: Product }) {
  const { name } = product;
  const { t } = useTranslation(['catalogue', 'common']);
  const [, setParameters] = useUrlParameters();
  const confirm = useConfirm();
  const save = useCallable(saveProductContract, {
    successMessage: (_, { active }) => t(active ? 'activate.done' : 'deactivate.done', { name }),
  });

  function requestDeactivation() {
    confirm({
      title: t('deactivate.title'),
      message: t('deactivate.message', { name }),
      confirmLabel: t('deactivate.action'),
      isDestructive: true,
      onConfirm: () => save.mutate({ ...product, active: false }),
    });
  }

  return (
    <RowMenu
      label={t('actionsFor', { name })}
      actions={[
        {
          label: t('common:action.edit'),
          icon: mdiPencilOutline,
          onClick: () => setParameters({ product: product.id }),
        },
        product.active
          ? {
              label: t('deactivate.action'),
              icon: mdiCancel,
              isDestructive: true,
              onClick: requestDeactivation,
            }
          : {
              label: t('activate.action'),
              icon: mdiRestore,
              onClick: () => save.mutate({ ...product, active: true }),
            },
      ]}
    />
  );
}
