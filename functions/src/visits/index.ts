export { approveVisits } from './approveVisits';
export { discardVisit } from './discardVisit';
export { onVisitWritten } from './onVisitWritten';
export { reviewVisit } from './reviewVisit';
