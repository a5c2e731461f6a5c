export const SyncScreen = () => null;
