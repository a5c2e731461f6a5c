import { z } from 'zod';

import { idSchema } from '../records/fields';
import { organisationSchema } from '../records/organisation';
import { deviceSchema, userSchema } from '../records/user';
import { type CallableContract, emptySchema } from './contract';

export const inviteUserContract = {
  name: 'inviteUser',
  request: userSchema.pick({
    email: true,
    full_name: true,
    role: true,
    region: true,
    locale: true,
  }),
  response: z.object({ user_id: idSchema, is_email_sent: z.boolean() }),
} satisfies CallableContract;

export const resendInvitationContract = {
  name: 'resendInvitation',
  request: z.object({ user_id: idSchema }),
  response: emptySchema,
} satisfies CallableContract;

export const updateUserContract = {
  name: 'updateUser',
  request: userSchema.pick({ id: true, full_name: true, role: true, region: true, active: true }),
  response: emptySchema,
} satisfies CallableContract;

export const updateOrganisationContract = {
  name: 'updateOrganisation',
  request: organisationSchema.pick({ name: true, time_zone: true, currency: true, regions: true }),
  response: emptySchema,
} satisfies CallableContract;

export const reportDeviceStatusContract = {
  name: 'reportDeviceStatus',
  request: deviceSchema.pick({ device_id: true, unsent_count: true }),
  response: emptySchema,
} satisfies CallableContract;
