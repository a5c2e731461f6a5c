import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  regionSchema,
  textSchema,
} from './fields';
import { stepsSchema, VISIT_OUTCOMES } from './task';

export const NOT_POSSIBLE_REASONS = ['closed', 'refused_entry', 'moved', 'other'] as const;
export type NotPossibleReason = (typeof NOT_POSSIBLE_REASONS)[number];
export const DEVICE_FLAGS = ['low_accuracy', 'no_position', 'mocked_location'] as const;
export type DeviceFlag = (typeof DEVICE_FLAGS)[number];
export const REVIEW_FLAGS = [
  'far_from_outlet',
  ...DEVICE_FLAGS,
  'device_clock_wrong',
  'task_changed',
  'duplicate_visit',
  'outlet_unavailable',
  'order_mismatch',
  'media_pending',
] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];
export const REVIEW_STATUSES = ['submitted', 'approved', 'returned'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];
export const MAX_VISIT_MEDIA_COUNT = 200;

/**
 * By question type: text and single choice are a string, number a number, yes/no a boolean,
 * multi choice the chosen options, and photo the media ids. A draft holds a number as typed text.
 */
export const answerSchema = z.union([textSchema, z.number(), z.boolean(), z.array(z.string())]);
export type Answer = z.infer<typeof answerSchema>;
/** Answers by question id. */
export type Answers = Record<string, Answer>;

/** The document that the owner's phone writes at Start and again at Finish. */
export const deviceVisitSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  owner_id: idSchema,
  /** Equals `id` for the first visit of an unplanned task. */
  task_id: idSchema,
  outlet_id: idSchema,
  /** The returned visit that this one replaces. */
  previous_visit_id: idSchema.nullable(),
  device_id: idSchema,
  revision: z.int().min(1),
  steps: stepsSchema,
  template_id: idSchema.nullable(),
  template_version: z.int().min(1).nullable(),
  started_at: instantSchema,
  start_lat: latitudeSchema.nullable(),
  start_lon: longitudeSchema.nullable(),
  start_accuracy_m: z.number().nullable(),
  finished_at: instantSchema.nullable(),
  end_lat: latitudeSchema.nullable(),
  end_lon: longitudeSchema.nullable(),
  answers: z.record(z.string(), answerSchema),
  /** Every file of the visit, including photo answers and files reused from the previous visit. */
  media_ids: z.array(idSchema).max(MAX_VISIT_MEDIA_COUNT),
  outcome: z.enum(VISIT_OUTCOMES),
  not_possible_reason: z.enum(NOT_POSSIBLE_REASONS).nullable(),
  not_possible_comment: textSchema,
  device_flags: z.array(z.enum(DEVICE_FLAGS)),
  /** The device clock at this send attempt. The server compares it with the write time. */
  sent_at: instantSchema,
  /** Written at Finish and removed by the trigger, so that a query finds unprocessed visits. */
  is_awaiting_receipt: z.literal(true).optional(),
});
export type DeviceVisit = z.infer<typeof deviceVisitSchema>;

/** A finished visit after the trigger has processed it. */
export const visitSchema = deviceVisitSchema.extend({
  finished_at: instantSchema,
  received_at: instantSchema,
  region: regionSchema,
  owner_name: z.string(),
  outlet_name: z.string(),
  outlet_lat: latitudeSchema.nullable(),
  outlet_lon: longitudeSchema.nullable(),
  /** Null when the start fix or the outlet's position is unknown. */
  distance_to_outlet_m: z.number().nullable(),
  received_media_count: z.int().min(0),
  review_flags: z.array(z.enum(REVIEW_FLAGS)),
  /** Whether `review_flags` has an entry; stored so that it can be queried. */
  is_flagged: z.boolean(),
  review_status: z.enum(REVIEW_STATUSES),
  review_comment: textSchema.nullable(),
  reviewed_by: idSchema.nullable(),
  reviewed_at: instantSchema.nullable(),
  /** Null until approval. */
  export_status: z.enum(['pending', 'exported', 'export_failed']).nullable(),
});
export type Visit = z.infer<typeof visitSchema>;
