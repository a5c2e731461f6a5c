export { deletePlan } from './deletePlan';
export { savePlan } from './savePlan';
