export const OutletHistoryScreen = () => null;
