import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import type { LocalTask } from '../../types/records';
import { LocationNotice } from './LocationNotice';
import { useVisitStarter } from './useVisitStarter';

/** The actions of a task that is not finished. The visit replaces the task in the stack. */
export function TaskActions({ task }: { task: LocalTask }) {
  const { t } = useTranslation(['task', 'visit']);
  const navigation = useNavigation();
  const { start, isStarting, isBlocked } = useVisitStarter();
  const openVisitId = task.is_visit_open ? task.visit_id : null;

  function openVisit(visitId: string) {
    navigation.dispatch(StackActions.replace('Visit', { visitId }));
  }

  function openNotPossibleForm(visitId: string) {
    navigation.dispatch(StackActions.replace('NotPossible', { visitId }));
  }

  // Staying on this branch while starting keeps the label from changing before the screen does.
  if (openVisitId && !isStarting)
    return <Button label={t('continue')} onPress={() => openVisit(openVisitId)} />;

  const startLabel = task.status === 'returned' ? t('reopen') : t('start');
  return (
    <>
      <LocationNotice />
      <Button
        label={isStarting ? t('locating') : startLabel}
        icon="map-marker-check-outline"
        isDisabled={isBlocked}
        isLoading={isStarting}
        onPress={() => void start({ taskId: task.id }, openVisit)}
      />
      {!isBlocked && (
        <Button
          variant="text"
          label={t('visit:notPossible.title')}
          isDisabled={isStarting}
          onPress={() => void start({ taskId: task.id }, openNotPossibleForm)}
        />
      )}
    </>
  );
}
