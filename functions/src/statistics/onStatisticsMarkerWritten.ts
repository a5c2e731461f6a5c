import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { recomputeStatistics } from './recomputeStatistics';

export const onStatisticsMarkerWritten = onDocumentWritten(
  { document: 'statisticsMarkers/{markerId}', retry: true },
  async ({ data, params }) => {
    if (data?.after.exists) await recomputeStatistics(params.markerId);
  },
);
