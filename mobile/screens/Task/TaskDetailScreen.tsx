export const TaskDetailScreen = () => null;
