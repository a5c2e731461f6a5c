export { archiveOutlet } from './archiveOutlet';
export { onOutletCreated } from './completeCensusOutlet';
export { mergeOutlets } from './mergeOutlets';
export { moveOutlets } from './moveOutlets';
export { reviewOutlet } from './reviewOutlet';
export { saveOutlet } from './saveOutlet';
export { onOutletUpdated } from './updateOutletTasks';
