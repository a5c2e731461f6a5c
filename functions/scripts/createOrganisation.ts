import { parseArgs } from 'node:util';

import { emailSchema, localeSchema, nameSchema } from '@shelfroute/core/records/fields';
import { organisationSchema, timeZoneSchema } from '@shelfroute/core/records/organisation';
import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { createOrganisation } from '../src/organisation/createOrganisation';

const USAGE = `Usage: npm run create-organisation -- --project ID --name NAME --admin-email EMAIL \\
  --admin-name NAME --time-zone Europe/Berlin --currency EUR [--locale en|ru]`;

const optionsSchema = z.object({
  project: z.string().min(1),
  name: nameSchema,
  'admin-email': emailSchema,
  'admin-name': nameSchema,
  'time-zone': timeZoneSchema,
  currency: organisationSchema.shape.currency,
  locale: localeSchema.default('en'),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: mapValues(optionsSchema.shape, () => ({ type: 'string' as const })),
  });
  const result = optionsSchema.safeParse(
    { project: process.env.GCLOUD_PROJECT, ...values },
    { error: ({ input }) => (input === undefined ? 'is required' : undefined) },
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `--${path.join('.')}: ${message}`,
  );
  throw new Error([...problems, USAGE].join('\n'));
}

try {
  const options = parseOptions();
  initializeApp({ projectId: options.project });
  const { organisation, admin } = await createOrganisation(
    { name: options.name, time_zone: options['time-zone'], currency: options.currency },
    { email: options['admin-email'], full_name: options['admin-name'], locale: options.locale },
  );
  console.log(`Created ${organisation.name} (${organisation.id}). Sign in as ${admin.email}.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
