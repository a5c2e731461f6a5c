import { mdiCancel, mdiRestore } from '@mdi/js';
import { saveProductContract } from '@shelfroute/core/callables/products';
import type { Product } from '@shelfroute/core/records/product';
import { useTranslation } from 'react-i18next';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useToggleAction } from '../../hooks/useToggleAction';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function ProductMenu({ product }: { product: Product }) {
  const { name } = product;
  const { t } = useTranslation('catalogue');
  const [, setParameters] = useUrlParameters();

  const save = useCallable(saveProductContract, {
    successMessage: (_, { active }) => t(active ? 'activate.done' : 'deactivate.done', { name }),
  });
  const toggleAction = useToggleAction({
    isEnabled: product.active,
    enable: { label: t('activate.action'), icon: mdiRestore },
    disable: {
      label: t('deactivate.action'),
      icon: mdiCancel,
      title: t('deactivate.title'),
      message: t('deactivate.message', { name }),
    },
    onChange: (active) => save.mutate({ ...product, active }),
  });

  return (
    <RowMenu
      label={t('actionsFor', { name })}
      onEdit={() => setParameters({ product: product.id })}
      actions={[toggleAction]}
    />
  );
}
