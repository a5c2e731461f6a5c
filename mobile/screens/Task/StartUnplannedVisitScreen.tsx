export const StartUnplannedVisitScreen = () => null;
