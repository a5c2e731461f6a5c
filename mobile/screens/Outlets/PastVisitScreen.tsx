export const PastVisitScreen = () => null;
