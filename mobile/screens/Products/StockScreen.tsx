export const StockScreen = () => null;
