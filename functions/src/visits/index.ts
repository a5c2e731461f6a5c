export { approveVisits } from './approveVisits';
export { onVisitWritten } from './onVisitWritten';
export { reviewVisit } from './reviewVisit';
