import type { Outlet } from '@shelfroute/core/records/outlet';

import { useUrlParameters } from '../../hooks/useUrlParameters';
import type { PossibleDuplicate } from '../../directories/duplicateIndex';
import { MergeDialog } from './MergeDialog';
import { OutletDrawer } from './OutletDrawer';
import { OutletForm } from './OutletForm';
import { RejectDialog } from './RejectDialog';

interface OutletDialogsProps {
  outlets: Outlet[];
  duplicatesById: Map<string, PossibleDuplicate[]>;
}

/** Shows the one dialog that the `create`, `outlet`, `action` and `other` URL parameters name. */
export function OutletDialogs({ outlets, duplicatesById }: OutletDialogsProps) {
  const [{ create, outlet: outletId, action, other: otherId }, setParameters] = useUrlParameters();
  const outlet = outlets.find(({ id }) => id === outletId);
  const returnToDetails = () => setParameters({ action: null, other: null });
  const closeDialogs = () =>
    setParameters({ create: null, outlet: null, action: null, other: null });

  if (create) return <OutletForm outlet={undefined} outlets={outlets} onClose={closeDialogs} />;
  if (!outlet) return null;

  switch (action) {
    case 'edit':
      return <OutletForm outlet={outlet} outlets={outlets} onClose={returnToDetails} />;
    case 'reject':
      return <RejectDialog outlet={outlet} onClose={returnToDetails} onRejected={closeDialogs} />;
    case 'merge':
      return (
        <MergeDialog
          outlet={outlet}
          other={outlets.find(({ id }) => id === otherId)}
          onOtherChange={(id) => setParameters({ other: id })}
          onClose={returnToDetails}
          onMerged={closeDialogs}
        />
      );
    default:
      return (
        <OutletDrawer
          outlet={outlet}
          survivor={outlets.find(({ id }) => id === outlet.merged_into)}
          duplicates={duplicatesById.get(outlet.id) ?? []}
          onClose={closeDialogs}
        />
      );
  }
}
