import { publishTemplateContract } from '@shelfroute/core/callables/templates';
import type { Question, Template } from '@shelfroute/core/records/template';
import { getTemplateErrors } from '@shelfroute/core/templateValidation';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/useCallable';
import { trimQuestions } from './questionEdits';

export type TemplateContent = Pick<Template, 'title' | 'questions'>;
export type EditQuestions = (edit: (questions: Question[]) => Question[]) => void;

/** Holds the unpublished next version of `latest`, or the first version of a new template. */
export function useTemplateDraft(latest: Template | undefined, initialContent: TemplateContent) {
  const { t } = useTranslation('templates');
  const [original] = useState({ title: initialContent.title, questions: initialContent.questions });
  const [templateId] = useState(() => latest?.template_id ?? crypto.randomUUID());
  // Fixed when editing starts, so that a colleague's newer version is not overwritten unnoticed.
  const [baseVersion, setBaseVersion] = useState(latest?.version ?? 0);
  const [content, setContent] = useState(original);
  const [isShowingErrors, setIsShowingErrors] = useState(false);
  const publication = useCallable(publishTemplateContract, {
    successMessage: (_, { title, version }) => t('published', { title, version }),
  });
  const editQuestions: EditQuestions = useCallback(
    (edit) => setContent((previous) => ({ ...previous, questions: edit(previous.questions) })),
    [],
  );
  const errors = getTemplateErrors(content);

  /** Publishes the draft if it is valid. Otherwise returns the form path of its first error. */
  function publishContent(): string | undefined {
    setIsShowingErrors(true);
    if (errors.length > 0) return errors[0]?.path;
    publication.mutate({
      template_id: templateId,
      version: baseVersion + 1,
      title: content.title,
      questions: trimQuestions(content.questions),
    });
  }

  const visibleErrors = isShowingErrors ? errors : [];
  return {
    content,
    updateContent: (changes: Partial<TemplateContent>) => setContent({ ...content, ...changes }),
    editQuestions,
    errors: Object.fromEntries(visibleErrors.map(({ path, code }) => [path, t(`error.${code}`)])),
    isDirty: JSON.stringify(content) !== JSON.stringify(original),
    nextVersion: baseVersion + 1,
    isOutdated: !publication.isPending && (latest?.version ?? 0) > baseVersion,
    acceptLatestVersion: () => setBaseVersion(latest?.version ?? 0),
    publishContent,
    isPublishing: publication.isPending,
    isPublished: publication.isSuccess,
  };
}
