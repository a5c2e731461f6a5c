import { Alert, Button, Group } from '@mantine/core';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveOutlet } from '../../directories/useOutlets';
import { useSession } from '../../hooks/useSession';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { MoveOutletsDialog } from './MoveOutletsDialog';

interface UnassignedNoticeProps {
  outlets: Outlet[];
  /** The outlets that the page lists. */
  matches: Outlet[];
}

/** Points out the outlets that no region's workers can see, and offers to move them. */
export function UnassignedNotice({ outlets, matches }: UnassignedNoticeProps) {
  const { t } = useTranslation('outlets');
  const { user, organisation } = useSession();
  const [{ region }, setParameters] = useUrlParameters();
  const [isMoving, setIsMoving] = useState(false);
  const count = outlets.filter(
    (outlet) => outlet.region === UNASSIGNED_REGION && isActiveOutlet(outlet),
  ).length;

  if (user.region || organisation.regions.length === 0) return null;
  return (
    <>
      {count > 0 && (
        <Alert color="warning" role="note" py="xs" flex="none">
          <Group justify="space-between" wrap="nowrap">
            {t('unassigned.message', { count })}
            {region === UNASSIGNED_REGION ? (
              <Button
                variant="default"
                size="xs"
                flex="none"
                disabled={matches.length === 0}
                onClick={() => setIsMoving(true)}
              >
                {t('move.action')}
              </Button>
            ) : (
              <Button
                variant="default"
                size="xs"
                flex="none"
                onClick={() => setParameters({ region: UNASSIGNED_REGION })}
              >
                {t('unassigned.show')}
              </Button>
            )}
          </Group>
        </Alert>
      )}
      {isMoving && <MoveOutletsDialog outlets={matches} onClose={() => setIsMoving(false)} />}
    </>
  );
}
