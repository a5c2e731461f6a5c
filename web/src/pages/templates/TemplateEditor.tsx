import { Alert, Box, Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiHistory } from '@mdi/js';
import {
  MAX_QUESTION_COUNT,
  type QuestionType,
  type Template,
} from '@shelfroute/core/records/template';
import { useDeferredValue, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';

import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { SectionCard } from '../../components/SectionCard';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { AddQuestionButtons } from './AddQuestionButtons';
import { PhonePreview } from './PhonePreview';
import { QuestionCard } from './QuestionCard';
import { createQuestion } from './questionEdits';
import { TemplateVersions } from './TemplateVersions';
import { type TemplateContent, useTemplateDraft } from './useTemplateDraft';

interface TemplateEditorProps {
  /** Undefined for a new template. */
  latest: Template | undefined;
  initialContent: TemplateContent;
}

export function TemplateEditor({ latest, initialContent }: TemplateEditorProps) {
  const { t } = useTranslation(['templates', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const draft = useTemplateDraft(latest, initialContent);
  const { title, questions } = draft.content;
  const previewContent = useDeferredValue(draft.content);
  const [expandedId, setExpandedId] = useState<string>();
  const fieldsRef = useRef<HTMLDivElement>(null);
  const [isHistoryOpen, history] = useDisclosure();

  if (draft.isPublished) return <Navigate to="/templates" />;

  function addQuestion(type: QuestionType) {
    const question = createQuestion(type);
    draft.updateContent({ questions: [...questions, question] });
    setExpandedId(question.id);
  }

  function publishDraft() {
    // The first invalid field can take focus only once its question is rendered.
    flushSync(() => {
      const [, questionIndex] = draft.publishContent()?.split('.') ?? [];
      if (questionIndex) setExpandedId(questions[Number(questionIndex)]?.id);
    });
    fieldsRef.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }

  function loadVersion(version: Template) {
    const replaceDraft = () =>
      draft.updateContent({ title: version.title, questions: version.questions });
    history.close();
    if (draft.isDirty) confirmDiscard(replaceDraft);
    else replaceDraft();
  }

  const actions = (
    <>
      {latest && (
        <Button
          variant="default"
          leftSection={<Icon path={mdiHistory} size={18} />}
          onClick={history.open}
        >
          {t('versions.title')}
        </Button>
      )}
      <Button component={Link} to="/templates" variant="default">
        {t('common:action.cancel')}
      </Button>
      <Button
        loading={draft.isPublishing}
        disabled={draft.isOutdated || (latest && !draft.isDirty)}
        onClick={publishDraft}
      >
        {latest ? t('publishVersion', { version: draft.nextVersion }) : t('publish')}
      </Button>
    </>
  );

  return (
    <Page title={latest?.title ?? t('create')} actions={actions} isFullHeight>
      {draft.isDirty && <UnsavedChangesGuard />}
      {draft.isOutdated && (
        <Alert color="warning" flex="none">
          <Group justify="space-between">
            {t('outdated.message', { version: latest?.version })}
            <Button variant="default" size="xs" onClick={draft.acceptLatestVersion}>
              {t('outdated.action')}
            </Button>
          </Group>
        </Alert>
      )}
      <Group align="stretch" wrap="nowrap" gap="md" flex={1} mih={0}>
        <Box ref={fieldsRef} flex={1} miw={0} style={{ overflowY: 'auto' }}>
          <Stack gap="xs">
            <SectionCard>
              <TextInput
                label={t('column.title')}
                description={latest && t('versionHint')}
                value={title}
                error={draft.errors.title}
                autoFocus={!latest}
                onChange={(event) => draft.updateContent({ title: event.currentTarget.value })}
              />
            </SectionCard>
            {questions.map((question, index) => (
              <QuestionCard
                key={question.id}
                question={question}
                index={index}
                questions={questions}
                errors={draft.errors}
                isExpanded={question.id === expandedId}
                onExpand={setExpandedId}
                onEdit={draft.editQuestions}
              />
            ))}
            <SectionCard
              title={t('addQuestion')}
              aside={
                <Text size="xs" c={draft.errors.questions ? 'error' : 'dimmed'} role="status">
                  {draft.errors.questions ?? `${questions.length} / ${MAX_QUESTION_COUNT}`}
                </Text>
              }
            >
              <AddQuestionButtons
                isDisabled={questions.length >= MAX_QUESTION_COUNT}
                onAdd={addQuestion}
              />
            </SectionCard>
          </Stack>
        </Box>
        <PhonePreview title={previewContent.title} questions={previewContent.questions} />
      </Group>
      <Modal opened={isHistoryOpen} onClose={history.close} title={t('versions.title')} size={760}>
        {latest && <TemplateVersions latest={latest} onLoad={loadVersion} />}
      </Modal>
    </Page>
  );
}
