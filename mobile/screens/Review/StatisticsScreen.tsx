export const StatisticsScreen = () => null;
