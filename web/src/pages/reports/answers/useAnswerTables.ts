import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerLabel } from '../../templates/useAnswerLabel';
import { createSheet, type ReportSheet } from '../download/sheet';
import type { ReportColumn, ReportValue } from '../reportColumn';
import { useVisitColumns } from '../useVisitColumns';
import { type AnswerRow, getAnswer, type QuestionTotals, type ReportQuestion } from './answerRows';
import type { TemplateAnswers } from './fetchAnswers';

type TotalsRow = Omit<QuestionTotals, 'choices'> & { choice?: QuestionTotals['choices'][number] };

/** Returns a row per choice, and one row for a question that has no choices. */
function listTotalsRows(totals: readonly QuestionTotals[]): TotalsRow[] {
  return totals.flatMap(({ choices, ...row }) =>
    choices.length > 0 ? choices.map((choice) => ({ ...row, choice })) : [row],
  );
}

/** Returns the columns of the table of visits, and the sheets of the download. */
export function useAnswerTables(templateAnswers: TemplateAnswers | undefined) {
  const { t } = useTranslation(['reports', 'domain']);
  const getAnswerLabel = useAnswerLabel();
  const visitColumns = useVisitColumns();

  const columns = useMemo((): ReportColumn<AnswerRow>[] => {
    const { totals = [], versionCount = 0 } = templateAnswers ?? {};

    function getHeader({ label, type, versions }: ReportQuestion): string {
      const header = type === 'photo' ? t('answers.photoHeader', { label }) : label;
      return versions.length < versionCount
        ? t('answers.versionHeader', { header, versions: versions.join(', ') })
        : header;
    }

    function getValue(row: AnswerRow, question: ReportQuestion): ReportValue {
      const answer = getAnswer(row, question);
      if (typeof answer === 'boolean') return t(answer ? 'domain:answer.yes' : 'domain:answer.no');
      if (!Array.isArray(answer)) return answer;
      return question.type === 'photo' ? answer.length : answer.join('; ');
    }

    const { date, outlet, address, region, worker } = visitColumns;
    return [
      date,
      { ...outlet, width: 190 },
      address,
      region,
      { ...worker, width: 140 },
      {
        key: 'version',
        header: t('answers.version'),
        type: 'number',
        width: 80,
        getValue: (row) => row.version,
        isDownloadOnly: true,
      },
      ...totals.map(({ question }): ReportColumn<AnswerRow> => ({
        key: question.key,
        header: getHeader(question),
        type: question.type === 'number' || question.type === 'photo' ? 'number' : 'text',
        width: question.type === 'text' || question.type === 'multi_choice' ? 220 : 150,
        getValue: (row) => getValue(row, question),
      })),
    ];
  }, [t, visitColumns, templateAnswers]);

  function createSheets(): ReportSheet[] {
    const { rows = [], totals = [] } = templateAnswers ?? {};
    const totalsColumns: ReportColumn<TotalsRow>[] = [
      {
        key: 'question',
        header: t('answers.question'),
        type: 'text',
        width: 320,
        getValue: ({ question }) => question.label,
      },
      {
        key: 'versions',
        header: t('answers.version'),
        type: 'text',
        width: 80,
        getValue: ({ question }) => question.versions.join(', '),
      },
      {
        key: 'choice',
        header: t('answers.choice'),
        type: 'text',
        getValue: ({ choice }) => (choice ? getAnswerLabel(choice.value) : null),
      },
      {
        key: 'count',
        header: t('answers.answerCount'),
        type: 'number',
        width: 100,
        getValue: ({ choice, answeredCount }) => choice?.count ?? answeredCount,
      },
      {
        key: 'share',
        header: t('answers.share'),
        type: 'fraction',
        width: 100,
        getValue: ({ choice }) => choice?.share ?? null,
      },
      ...(['average', 'min', 'max'] as const).map((key): ReportColumn<TotalsRow> => ({
        key,
        header: t(`answers.${key}`),
        type: 'number',
        width: 100,
        getValue: ({ numbers }) => numbers?.[key] ?? null,
      })),
    ];
    return [
      createSheet(t('view.visits'), rows, columns),
      createSheet(t('view.totals'), listTotalsRows(totals), totalsColumns),
    ];
  }

  return { columns, createSheets };
}
