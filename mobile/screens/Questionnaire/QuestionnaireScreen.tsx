import { useNavigation } from '@react-navigation/native';
import { countAnswers, getAnswerError, getVisibleQuestions } from '@shelfroute/core/questionnaire';
import type { Question } from '@shelfroute/core/records/template';
import type { Answer } from '@shelfroute/core/records/visit';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { ListGap, listContentStyle, Screen } from '../../components/base/Screen';
import { useSnackbar } from '../../components/base/Snackbar';
import { Label } from '../../components/base/StatusLabel';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import type { VisitContents } from '../../types/records';
import { QuestionCard } from './QuestionCard';

export function QuestionnaireScreen({ route }: ScreenProps<'Questionnaire'>) {
  const { t } = useTranslation('domain');
  const { visitId, showsErrors = false } = route.params;

  return (
    <RecordScreen title={t('step.questionnaire')} query={useVisit(visitId)}>
      {(contents) => <QuestionList contents={contents} showsErrors={showsErrors} />}
    </RecordScreen>
  );
}

function QuestionList({
  contents,
  showsErrors,
}: {
  contents: VisitContents;
  showsErrors: boolean;
}) {
  const { t } = useTranslation(['visit', 'common', 'domain']);
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const { visit, template } = contents;
  const editor = useVisitEditor(visit.id);
  const listRef = useRef<FlashListRef<Question>>(null);
  const questions = getVisibleQuestions(template?.questions ?? [], visit.answers);

  const saveAnswer = useCallback(
    (questionId: string, answer: Answer) =>
      void editor.setAnswer(questionId, answer).catch(showError),
    [editor, showError],
  );

  function scrollToFirstError() {
    const index = questions.findIndex((question) =>
      getAnswerError(question, visit.answers[question.id]),
    );
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={template?.title ?? t('domain:step.questionnaire')}
          subtitle={visit.outlet_name}
          trailing={
            <Label text={t('questionnaire.progress', countAnswers(questions, visit.answers))} />
          }
        />
      }
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <FlashList
        ref={listRef}
        data={questions}
        keyExtractor={(question) => question.id}
        getItemType={(question) => question.type}
        renderItem={({ item }) => (
          // The key stops a recycled card from keeping the text and focus of another question.
          <QuestionCard
            key={item.id}
            visitId={visit.id}
            question={item}
            answer={visit.answers[item.id]}
            showsRequiredError={showsErrors}
            onAnswer={saveAnswer}
          />
        )}
        onLoad={showsErrors ? scrollToFirstError : undefined}
        ItemSeparatorComponent={ListGap}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
