import type { Outlet } from '@shelfroute/core/records/outlet';
import { getTaskOutletFields } from '@shelfroute/core/taskFields';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { StatusLabel } from '../../components/base/StatusLabel';
import { useOutlet } from '../../hooks/useOutlets';
import { useOpenVisits } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import { isVisitable } from '../../services/visits/unplannedTask';
import { OutletCard } from '../../components/OutletCard';
import { OutletDecision } from './OutletDecision';
import { OutletFacts } from './OutletFacts';
import { VisitHistory } from './VisitHistory';

export function OutletHistoryScreen({ route, navigation }: ScreenProps<'OutletHistory'>) {
  const { t } = useTranslation(['outlets', 'task', 'domain']);
  const { outletId } = route.params;
  const openVisit = useOpenVisits().data?.find(({ visit }) => visit.outlet_id === outletId)?.visit;

  function renderAction(outlet: Outlet) {
    if (openVisit) {
      const openChecklist = () => navigation.navigate('Visit', { visitId: openVisit.id });
      return <Button label={t('task:continue')} onPress={openChecklist} />;
    }
    if (!isVisitable(outlet)) return null;
    return (
      <Button
        label={t('startUnplanned')}
        icon="map-marker-check-outline"
        onPress={() => navigation.navigate('StartUnplannedVisit', { outletId })}
      />
    );
  }

  return (
    <RecordScreen title={t('title')} query={useOutlet(outletId)} missingMessage={t('removed')}>
      {(outlet) => (
        <Screen
          header={
            <Header
              title={t('title')}
              subtitle={t(`domain:outletType.${outlet.type}`)}
              trailing={outlet.owner_id !== null && <StatusLabel status={outlet.status} />}
            />
          }
          footer={renderAction(outlet)}
        >
          <OutletDecision outlet={outlet} />
          <OutletCard outlet={getTaskOutletFields(outlet)} />
          <OutletFacts outlet={outlet} />
          <VisitHistory outletId={outletId} />
        </Screen>
      )}
    </RecordScreen>
  );
}
