import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import type { StatisticsMarker } from '../shared/serverRecords';
import { recomputeStatistics } from './recomputeStatistics';

export const onStatisticsMarkerWritten = onDocumentWritten(
  { document: 'statisticsMarkers/{markerId}', retry: true },
  async ({ data }) => {
    if (data?.after.exists) await recomputeStatistics(data.after.data() as StatisticsMarker);
  },
);
