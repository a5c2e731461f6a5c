export const OutletsPage = () => null;
