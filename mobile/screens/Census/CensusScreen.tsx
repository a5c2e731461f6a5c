export const CensusScreen = () => null;
