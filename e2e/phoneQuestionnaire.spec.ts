import type { Question } from '@shelfroute/core/records/template';
import { buildQuestion } from '@shelfroute/dev/testing/builders';

import { QuestionnairePage } from './pages/phone/QuestionnairePage';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/organisation';
import { signIn } from './support/signIn';

async function addQuestionnaireTask(organisation: TestOrganisation, questions: Question[]) {
  const { template_id, version } = await organisation.addTemplate({ questions });
  await organisation.addTask({
    steps: ['questionnaire'],
    template_id,
    template_version: version,
  });
}

test('acceptance 4: Finish highlights an unanswered required question', async ({
  organisation,
  phone,
}) => {
  const questions = Array.from({ length: 100 }, (_, index) =>
    buildQuestion({ id: `q${index}`, label: `Is shelf ${index} full?`, required: index === 80 }),
  );
  await addQuestionnaireTask(organisation, questions);
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');

  await new VisitPage(phone).finishButton.click();

  const question = new QuestionnairePage(phone).getQuestion('Is shelf 80 full?');
  await expect(question).toContainText('Answer this question to finish the visit.');
  await expect(question).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => organisation.listRecords('tasks'))
    .toMatchObject([{ status: 'in_progress' }]);
});

test('a conditional question is asked and sent only while its condition holds', async ({
  organisation,
  phone,
}) => {
  const questions = [
    buildQuestion({ id: 'display', label: 'Is the display in place?' }),
    buildQuestion({
      id: 'facings',
      type: 'number',
      label: 'How many facings?',
      condition: { question_id: 'display', value: true },
    }),
    buildQuestion({
      id: 'cause',
      type: 'text',
      label: 'Why is it missing?',
      condition: { question_id: 'display', value: false },
    }),
  ];
  await addQuestionnaireTask(organisation, questions);
  await signIn(phone, organisation.worker);
  await new TodayPage(phone).startVisit('Corner Market');
  const visit = new VisitPage(phone);
  const questionnaire = new QuestionnairePage(phone);
  await visit.openStep('Questionnaire');

  await questionnaire.choose('Is the display in place?', 'No');
  await questionnaire.getField('Why is it missing?').fill('In the stockroom');
  await questionnaire.choose('Is the display in place?', 'Yes');
  await questionnaire.getField('How many facings?').fill('2,5');
  await visit.closeStep();
  await visit.finish();

  await expect
    .poll(async () => (await organisation.listRecords('visits'))[0]?.answers)
    .toEqual({ display: true, facings: 2.5 });
});
