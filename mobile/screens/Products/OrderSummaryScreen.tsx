export const OrderSummaryScreen = () => null;
