export const AudioRecorderScreen = () => null;
