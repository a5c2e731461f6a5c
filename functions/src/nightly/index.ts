export { onNightlySchedule } from './onNightlySchedule';
