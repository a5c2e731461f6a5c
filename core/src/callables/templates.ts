import { z } from 'zod';

import { idSchema } from '../records/fields';
import { templateSchema } from '../records/template';
import { type CallableContract, emptySchema } from './contract';

/** `version` is the one to create. It fails with `version_conflict` if other content has it. */
export const publishTemplateContract = {
  name: 'publishTemplate',
  request: templateSchema.pick({ template_id: true, version: true, title: true, questions: true }),
  response: emptySchema,
} satisfies CallableContract;

/** Archives or restores a template. An archived one is not offered for new tasks. */
export const archiveTemplateContract = {
  name: 'archiveTemplate',
  request: z.object({ template_id: idSchema, is_archived: z.boolean() }),
  response: emptySchema,
} satisfies CallableContract;
