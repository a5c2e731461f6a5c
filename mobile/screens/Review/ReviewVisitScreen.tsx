export const ReviewVisitScreen = () => null;
