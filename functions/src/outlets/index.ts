export { archiveOutlet } from './archiveOutlet';
export { onOutletCreated } from './completeCensusOutlet';
export { mergeOutlets } from './mergeOutlets';
export { moveOutlets } from './moveOutlets';
export { onOutletUpdated } from './onOutletUpdated';
export { reviewOutlet } from './reviewOutlet';
export { saveOutlet } from './saveOutlet';
