import { Group, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SkeletonCard } from '../../components/SkeletonCard';
import { useTemplates } from '../../directories/useTemplates';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { NotFoundPage } from '../../shell/NotFoundPage';
import { TemplateEditor } from './TemplateEditor';

function EditorSkeleton() {
  const { t } = useTranslation();
  return (
    <Group role="progressbar" aria-label={t('loading')} align="stretch">
      <Stack gap="xs" flex={2}>
        <SkeletonCard h={100} />
        <SkeletonCard h={400} />
      </Stack>
      <SkeletonCard flex={1} />
    </Group>
  );
}

/** Edits the template in the path, or a new one that starts empty or from the `copy` parameter. */
export function TemplateEditorPage() {
  const { t } = useTranslation('templates');
  const { templateId } = useParams();
  const [{ copy: copiedId }] = useUrlParameters();
  const templatesQuery = useTemplates();
  const findTemplate = (id?: string) =>
    templatesQuery.data?.find((template) => template.template_id === id);

  if (!templatesQuery.data)
    return (
      <Page title={t('title')}>
        <QueryBoundary query={templatesQuery} skeleton={<EditorSkeleton />} isFramed>
          {() => null}
        </QueryBoundary>
      </Page>
    );

  const latest = findTemplate(templateId);
  if (templateId !== 'new' && !latest) return <NotFoundPage />;
  const copied = findTemplate(copiedId);
  const newContent = {
    title: copied ? t('copyTitle', { title: copied.title }) : '',
    questions: copied?.questions ?? [],
  };
  return <TemplateEditor key={templateId} latest={latest} initialContent={latest ?? newContent} />;
}
