import { fetchRecords, queryOrganisation } from '@shelfroute/client/queries';
import { where } from 'firebase/firestore';

import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import type { Session } from '../../../hooks/useSession';
import { fetchReportRows, type ReportOptions } from '../fetchReportRows';
import { queryFinishedTasks } from '../reportQueries';
import {
  type AnswerRow,
  createAnswerSource,
  getQuestionTotals,
  listReportQuestions,
  type QuestionTotals,
} from './answerRows';

export interface TemplateAnswers {
  rows: AnswerRow[];
  totals: QuestionTotals[];
  /** The number of template versions that `rows` used. */
  versionCount: number;
}

export async function fetchAnswers(
  session: Session,
  filters: ScopeFilterValues,
  templateId: string,
  options: ReportOptions,
): Promise<TemplateAnswers> {
  const source = createAnswerSource(templateId);
  const rows = await fetchReportRows(
    session,
    queryFinishedTasks(session, filters),
    source,
    options,
  );
  // Read after the visits, so that no visit has a version that is missing here.
  const templates = await fetchRecords(
    queryOrganisation(session, 'templates', where('template_id', '==', templateId)),
  );
  return {
    rows,
    totals: listReportQuestions(templates, rows).map((question) =>
      getQuestionTotals(question, rows),
    ),
    versionCount: new Set(rows.map(({ version }) => version)).size,
  };
}
