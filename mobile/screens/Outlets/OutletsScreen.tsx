export const OutletsScreen = () => null;
