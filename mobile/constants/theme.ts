import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors as sharedColors, fontSizes, radii } from '@shelfroute/core/theme';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export { fontSizes, radii, spacing, type Tone, tones } from '@shelfroute/core/theme';

export const colors = {
  ...sharedColors,
  /** Text and icons on primary, navy and camera backgrounds. */
  inverse: '#FFFFFF',
  inverseMuted: '#C9D6E5',
  backdrop: 'rgba(22, 32, 44, 0.5)',
  camera: '#000000',
  cameraOverlay: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const sizes = { touchTarget: 48, button: 52, iconTile: 40 } as const;
export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: fontSizes.xl, lineHeight: 36 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: fontSizes.lg, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: fontSizes.md, lineHeight: 22 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: fontSizes.md, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: fontSizes.sm, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: fontSizes.sm, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: fontSizes.sm, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: fontSizes.xs, lineHeight: 16 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: fontSizes.xs, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTint,
    secondaryContainer: colors.primaryTint,
    error: colors.error,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.mutedTint,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.border,
    inverseSurface: colors.text,
    inverseOnSurface: colors.inverse,
    inversePrimary: colors.primaryTint,
    backdrop: colors.backdrop,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.surface },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.warning,
  },
};
