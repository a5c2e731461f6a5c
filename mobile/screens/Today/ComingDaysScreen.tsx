export const ComingDaysScreen = () => null;
