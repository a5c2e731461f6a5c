import { getFigureValue } from '@shelfroute/core/figures';
import type { WorkerSummary } from '@shelfroute/core/statistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpandableCard } from '../../components/base/ExpandableCard';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { ProgressBar } from '../../components/base/ProgressBar';
import { SectionTitle } from '../../components/base/SectionTitle';
import { spacing } from '../../constants/theme';

interface Props {
  workers: WorkerSummary[];
  onSelect: (worker: WorkerSummary) => void;
}

export function VisitsByWorker({ workers, onSelect }: Props) {
  const { t } = useTranslation('review');

  function renderRow(worker: WorkerSummary) {
    const { done_count: done, planned_count: planned } = worker.totals;
    const percent = getFigureValue('on_time_rate', worker.totals);
    const details = [
      t('statistics.doneOfPlanned', { done, planned }),
      percent !== null && t('statistics.onTime', { percent }),
    ];
    return (
      <ListRow
        key={worker.worker_id}
        title={worker.worker_name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Icon name="chevron-right" color="outline" />}
        onPress={() => onSelect(worker)}
      >
        <View style={styles.progress}>
          <ProgressBar label={t('figure.visits_done')} fraction={done / (planned || 1)} />
        </View>
      </ListRow>
    );
  }

  return (
    <>
      <SectionTitle>{t('statistics.byWorker')}</SectionTitle>
      <ExpandableCard items={workers} renderRow={renderRow} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
