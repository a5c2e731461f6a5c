import type { Question, Template } from '@shelfroute/core/records/template';

import { buildTemplate } from '../testing/builders';
import { DEMO_ORG_ID } from '../testLogins';

const SHELF_AUDIT_QUESTIONS: Question[] = [
  { id: 'display', type: 'yes_no', label: 'Is the promo display in place?', required: true },
  {
    id: 'display-reason',
    type: 'single_choice',
    label: 'Why is it missing?',
    required: true,
    options: ['Not delivered', 'No space', 'Removed by the store'],
    condition: { question_id: 'display', value: false },
  },
  {
    id: 'facings',
    type: 'number',
    label: 'How many facings do we have?',
    required: true,
    min: 0,
    max: 40,
  },
  {
    id: 'position',
    type: 'single_choice',
    label: 'Shelf position',
    required: true,
    options: ['Eye level', 'Top shelf', 'Bottom shelf'],
  },
  {
    id: 'competitors',
    type: 'multi_choice',
    label: 'Competitor activity',
    required: false,
    options: ['Discount', 'Tasting', 'New product', 'Extra display'],
  },
  { id: 'price-tags', type: 'yes_no', label: 'Price tags correct?', required: true },
  {
    id: 'price-tag-photo',
    type: 'photo',
    label: 'Photo of the wrong price tag',
    required: true,
    condition: { question_id: 'price-tags', value: false },
  },
  { id: 'comment', type: 'text', label: 'Anything else to report?', required: false },
];

const SHELF_AUDIT_FIELDS = {
  org_id: DEMO_ORG_ID,
  template_id: 'demo-shelf-audit',
  title: 'Shelf audit',
};

export const SHELF_AUDIT = buildTemplate({
  ...SHELF_AUDIT_FIELDS,
  version: 2,
  questions: SHELF_AUDIT_QUESTIONS,
});

export const FRIDGE_CHECK = buildTemplate({
  org_id: DEMO_ORG_ID,
  template_id: 'demo-fridge-check',
  title: 'Fridge check',
  questions: [
    { id: 'working', type: 'yes_no', label: 'Is our fridge switched on?', required: true },
    {
      id: 'temperature',
      type: 'number',
      label: 'Temperature, °C',
      required: true,
      min: 0,
      max: 15,
      condition: { question_id: 'working', value: true },
    },
    {
      id: 'fill',
      type: 'single_choice',
      label: 'How full is it?',
      required: true,
      options: ['Full', 'About half', 'Almost empty'],
    },
    { id: 'comment', type: 'text', label: 'Notes for the service team', required: false },
  ],
});

export const TEMPLATES: Template[] = [
  buildTemplate({
    ...SHELF_AUDIT_FIELDS,
    is_latest: false,
    questions: SHELF_AUDIT_QUESTIONS.slice(0, 4),
  }),
  SHELF_AUDIT,
  FRIDGE_CHECK,
];

export function findLatestTemplate(templateId: string | null): Template | undefined {
  return TEMPLATES.find(({ template_id, is_latest }) => is_latest && template_id === templateId);
}
