import './locales/i18n';

// The app loads its fonts before the first render, so icons never load theirs asynchronously.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
