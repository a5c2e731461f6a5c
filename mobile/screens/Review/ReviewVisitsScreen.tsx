export const ReviewVisitsScreen = () => null;
