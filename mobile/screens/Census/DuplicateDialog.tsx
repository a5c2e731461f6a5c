import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/base/Card';
import { ConfirmDialog } from '../../components/base/Dialog';
import { ListRow } from '../../components/base/ListRow';
import { Label } from '../../components/base/StatusLabel';
import { OUTLET_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';

interface Props {
  /** The dialog is visible while this has an entry. */
  duplicates: { outlet: Outlet; distanceM: number }[];
  onSave: () => void;
  onDismiss: () => void;
}

export function DuplicateDialog({ duplicates, onSave, onDismiss }: Props) {
  const { t } = useTranslation('census');
  const { formatDistance } = useFormatters();
  if (duplicates.length === 0) return null;

  return (
    <ConfirmDialog
      isVisible
      title={t('duplicate.title')}
      message={t('duplicate.message')}
      confirmLabel={t('duplicate.save')}
      cancelLabel={t('duplicate.back')}
      onConfirm={onSave}
      onDismiss={onDismiss}
    >
      <ListCard>
        {duplicates.map(({ outlet, distanceM }) => (
          <ListRow
            key={outlet.id}
            icon={OUTLET_ICONS[outlet.type]}
            tone="warning"
            title={outlet.name}
            subtitle={outlet.address}
            trailing={<Label tone="warning" text={formatDistance(distanceM)} />}
          />
        ))}
      </ListCard>
    </ConfirmDialog>
  );
}
