import { MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import { NOT_POSSIBLE_REASONS, type NotPossibleReason } from '@shelfroute/core/records/visit';
import { getNotPossibleErrors } from '@shelfroute/core/visitProgress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ChoiceGroup } from '../../components/base/ChoiceGroup';
import { FieldError } from '../../components/base/FieldError';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { useSnackbar } from '../../components/base/Snackbar';
import { Text } from '../../components/base/Text';
import { TextField } from '../../components/base/TextField';
import { PhotoField } from '../../components/media/PhotoField';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import { useFinishNotPossible, useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalVisit, VisitContents } from '../../types/records';
import { useFinishCallbacks } from './useFinishCallbacks';

function hasEntries({ answers, stock_lines, order_lines }: LocalVisit): boolean {
  return Object.keys(answers).length + stock_lines.length + order_lines.length > 0;
}

export function NotPossibleScreen({ route }: ScreenProps<'NotPossible'>) {
  const { t } = useTranslation('visit');

  return (
    <RecordScreen title={t('notPossible.title')} query={useVisit(route.params.visitId)}>
      {(contents) => <NotPossibleForm contents={contents} />}
    </RecordScreen>
  );
}

function NotPossibleForm({ contents }: { contents: VisitContents }) {
  const { t } = useTranslation(['visit', 'task', 'domain']);
  const { showError, showMessage } = useSnackbar();
  const { visit } = contents;
  const editor = useVisitEditor(visit.id);
  const finish = useFinishNotPossible(visit.id);
  const finishCallbacks = useFinishCallbacks();
  const [showsErrors, setShowsErrors] = useState(false);
  const [comment, setComment] = useState(visit.not_possible_comment);
  const reason = visit.not_possible_reason;
  const errors = reason ? getNotPossibleErrors(contents, { reason, comment }) : [];
  const visibleErrors = showsErrors ? errors : [];

  function saveDraft(draft: { reason: NotPossibleReason | null; comment: string }) {
    setComment(draft.comment);
    editor.setNotPossibleDraft(draft).catch(showError);
  }

  function handleSubmit() {
    setShowsErrors(true);
    const [firstError] = errors;
    if (firstError) showMessage(`visit:notPossible.${firstError}`);
    else if (reason) finish.mutate({ reason, comment }, finishCallbacks);
  }

  return (
    <Screen
      header={<Header title={t('notPossible.title')} subtitle={visit.outlet_name} />}
      footer={
        <Button
          label={finish.isPending ? t('task:locating') : t('notPossible.submit')}
          isLoading={finish.isPending}
          onPress={handleSubmit}
        />
      }
    >
      {hasEntries(visit) && (
        <Banner tone="warning" icon="alert-outline" message={t('notPossible.entriesDropped')} />
      )}
      <Card>
        <Text variant="heading">{t('notPossible.reason')}</Text>
        <ChoiceGroup
          label={t('notPossible.reason')}
          options={NOT_POSSIBLE_REASONS.map((value) => ({
            value,
            label: t(`domain:notPossibleReason.${value}`),
          }))}
          selectedValues={reason ? [reason] : []}
          onPress={(value) => saveDraft({ reason: value, comment })}
        />
        {showsErrors && !reason && <FieldError message={t('notPossible.reason_required')} />}
        <TextField
          label={t('notPossible.comment')}
          multiline
          maxLength={MAX_TEXT_LENGTH}
          placeholder={t('notPossible.commentPlaceholder')}
          value={comment}
          error={
            visibleErrors.includes('comment_required')
              ? t('notPossible.comment_required')
              : undefined
          }
          onChangeText={(text) => saveDraft({ reason, comment: text })}
        />
      </Card>
      <Card>
        <Text variant="heading">{t('notPossible.photo')}</Text>
        <PhotoField
          target={{ visitId: visit.id, questionId: null }}
          hasError={visibleErrors.includes('photo_required')}
        />
        {visibleErrors.includes('photo_required') && (
          <FieldError message={t('notPossible.photo_required')} />
        )}
      </Card>
    </Screen>
  );
}
