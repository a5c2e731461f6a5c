import { z } from 'zod';

import { idSchema, instantSchema, nameSchema } from './fields';

export const QUESTION_TYPES = [
  'text',
  'number',
  'yes_no',
  'single_choice',
  'multi_choice',
  'photo',
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];
export const MAX_QUESTION_COUNT = 100;
export const MAX_OPTION_COUNT = 50;

const questionSchema = z.object({
  id: idSchema,
  type: z.enum(QUESTION_TYPES),
  label: nameSchema,
  required: z.boolean(),
  /** Choice questions only. */
  options: z.array(nameSchema).max(MAX_OPTION_COUNT).optional(),
  /** Number questions only; both bounds are inclusive. */
  min: z.number().optional(),
  max: z.number().optional(),
  /** Shows the question only when an earlier yes/no or choice answer equals or includes `value`. */
  condition: z
    .object({ question_id: idSchema, value: z.union([z.boolean(), z.string()]) })
    .optional(),
});
export type Question = z.infer<typeof questionSchema>;

/** One version of a template. Its title and questions never change. */
export const templateSchema = z.object({
  /** The result of `getTemplateVersionId`. */
  id: idSchema,
  org_id: idSchema,
  /** Shared by all versions. */
  template_id: idSchema,
  version: z.int().min(1),
  title: nameSchema,
  questions: z.array(questionSchema).min(1).max(MAX_QUESTION_COUNT),
  is_latest: z.boolean(),
  is_archived: z.boolean(),
  created_at: instantSchema,
});
export type Template = z.infer<typeof templateSchema>;

export function getTemplateVersionId(templateId: string, version: number): string {
  return `${templateId}_v${version}`;
}

/** The template version that a task or a visit uses. Both are null without a questionnaire. */
export interface TemplateReference {
  template_id: string | null;
  template_version: number | null;
}

export function getReferencedVersionId({
  template_id,
  template_version,
}: TemplateReference): string | null {
  return template_id && template_version
    ? getTemplateVersionId(template_id, template_version)
    : null;
}
