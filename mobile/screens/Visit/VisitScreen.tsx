import { useNavigation } from '@react-navigation/native';
import type { TaskStep } from '@shelfroute/core/records/task';
import { getVisitProgress } from '@shelfroute/core/visitProgress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { LabelledProgress } from '../../components/base/ProgressBar';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { SectionTitle } from '../../components/base/SectionTitle';
import { useSnackbar } from '../../components/base/Snackbar';
import { MediaThumbnails } from '../../components/media/MediaThumbnails';
import { TaskNotices } from '../../components/TaskNotices';
import { useDependencies } from '../../hooks/useDependencies';
import { useTask } from '../../hooks/useTasks';
import { useFinishVisit, useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import type { VisitContents } from '../../types/records';
import { DiscardVisitButton } from './DiscardVisitButton';
import { StepCard } from './StepCard';
import { useFinishCallbacks } from './useFinishCallbacks';
import { useStepSummaries } from './useStepSummaries';
import { VisitHeader } from './VisitHeader';

const STEP_ROUTES = { media: 'Media', stock: 'Stock', order: 'Order' } as const;

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { t } = useTranslation('visit');

  return (
    <RecordScreen title={t('title')} query={useVisit(route.params.visitId)}>
      {(contents) => <Checklist contents={contents} />}
    </RecordScreen>
  );
}

function Checklist({ contents }: { contents: VisitContents }) {
  const { t } = useTranslation(['visit', 'task']);
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const { showMessage } = useSnackbar();
  const { visit } = contents;
  const visitId = visit.id;
  const { data: task } = useTask(visit.task_id);
  const finish = useFinishVisit(visitId);
  const finishCallbacks = useFinishCallbacks();
  const [showsErrors, setShowsErrors] = useState(false);
  const { steps, doneCount, answerErrors, canFinish } = getVisitProgress(contents);
  const summaries = useStepSummaries(contents, answerErrors);
  const media = contents.media.filter((item) => item.question_id === null);
  const thumbnails = media.length > 0 && <MediaThumbnails items={media} openVisitId={visitId} />;

  function openStep(step: TaskStep) {
    if (step === 'questionnaire') navigation.navigate('Questionnaire', { visitId, showsErrors });
    else navigation.navigate(STEP_ROUTES[step], { visitId });
  }

  function handleFinish() {
    if (canFinish) return finish.mutate(undefined, finishCallbacks);
    haptics.notify('error');
    setShowsErrors(true);
    if (Object.keys(answerErrors).length === 0) showMessage('visit:incomplete');
    else navigation.navigate('Questionnaire', { visitId, showsErrors: true });
  }

  return (
    <Screen
      header={<VisitHeader visit={visit} />}
      footer={
        <Button
          label={finish.isPending ? t('task:locating') : t('finish')}
          isLoading={finish.isPending}
          onPress={handleFinish}
        />
      }
    >
      <LabelledProgress
        label={t('progress', { doneCount, count: steps.length })}
        detail={t('saved')}
        fraction={doneCount / steps.length}
      />
      {task && <TaskNotices task={task} />}
      {steps.map(({ step, isDone }) => {
        const incompleteState = showsErrors ? 'invalid' : 'notDone';
        const state = isDone ? 'done' : incompleteState;
        const summary = summaries[step][state === 'invalid' ? 'requirement' : 'content'];
        return (
          <StepCard
            key={step}
            step={step}
            state={state}
            summary={summary}
            onPress={() => openStep(step)}
          >
            {step === 'media' && thumbnails}
          </StepCard>
        );
      })}
      {!visit.steps.includes('media') && (
        <>
          <SectionTitle>{t('optionalSteps')}</SectionTitle>
          <StepCard
            step="media"
            state="optional"
            summary={summaries.media.content}
            onPress={() => openStep('media')}
          >
            {thumbnails}
          </StepCard>
        </>
      )}
      <Button
        variant="text"
        label={t('notPossible.title')}
        isDisabled={finish.isPending}
        onPress={() => navigation.navigate('NotPossible', { visitId })}
      />
      <DiscardVisitButton visitId={visitId} isDisabled={finish.isPending} />
    </Screen>
  );
}
