export { onStatisticsMarkerWritten } from './onStatisticsMarkerWritten';
