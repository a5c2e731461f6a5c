export const NotPossibleScreen = () => null;
