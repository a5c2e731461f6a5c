import { TASK_STEPS, type TaskStep } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { SectionTitle } from '../../components/base/SectionTitle';
import { STEP_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';
import { useCatalogueProblems, useLastOrder, useLastStockCount } from '../../hooks/useProducts';
import { useTemplate } from '../../hooks/useTasks';
import type { LocalTask } from '../../types/records';

export function RequiredSteps({ task }: { task: LocalTask }) {
  const { t } = useTranslation(['task', 'domain', 'visit']);
  const { formatMoney } = useFormatters();
  const catalogueProblems = useCatalogueProblems();
  const { data: template, isPending } = useTemplate(task.template_id, task.template_version);
  const { data: lastCount } = useLastStockCount(task.outlet_id);
  const { data: lastOrder } = useLastOrder(task.outlet_id);

  const missingTemplateText = isPending ? undefined : t('steps.templateMissing');
  const subtitles: Record<TaskStep, string | undefined> = {
    questionnaire: template
      ? t('steps.template', { title: template.title, count: template.questions.length })
      : missingTemplateText,
    media: t('steps.media'),
    stock: lastCount
      ? t('steps.lastCount', { count: lastCount.products.length })
      : t('steps.stock'),
    order: lastOrder
      ? t('steps.lastOrder', { total: formatMoney(lastOrder.totalCents) })
      : t('steps.order'),
  };

  function renderStep(step: TaskStep) {
    const problem = catalogueProblems[step];
    return (
      <ListRow
        key={step}
        icon={STEP_ICONS[step]}
        tone={problem ? 'warning' : 'muted'}
        title={t(`domain:step.${step}`)}
        subtitle={problem ? t(`visit:catalogue.${problem}.title`) : subtitles[step]}
        subtitleColor={problem ? 'warning' : 'muted'}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('requiredSteps')}</SectionTitle>
      <ListCard>{TASK_STEPS.filter((step) => task.steps.includes(step)).map(renderStep)}</ListCard>
    </>
  );
}
