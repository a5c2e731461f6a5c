import { onSchedule } from 'firebase-functions/v2/scheduler';

import { forEachOrganisation, runOrganisationJobIfDue } from './runNightlyJob';

/** Fires hourly, so each organisation is served after its own midnight and again after a failure. */
export const onNightlySchedule = onSchedule({ schedule: '5 * * * *', timeoutSeconds: 1800 }, () =>
  forEachOrganisation((organisation) => runOrganisationJobIfDue(organisation)),
);
