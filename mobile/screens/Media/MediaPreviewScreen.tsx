export const MediaPreviewScreen = () => null;
