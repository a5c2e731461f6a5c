export const ScannerScreen = () => null;
