export const CameraScreen = () => null;
