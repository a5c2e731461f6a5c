export { cancelTasks } from './cancelTasks';
export { createTasks } from './createTasks';
export { handOverTasks } from './handOverTasks';
export { updateTask } from './updateTask';
