import {
  createTheme,
  type CSSVariablesResolver,
  darken,
  lighten,
  type MantineColorsTuple,
  rem,
} from '@mantine/core';
import { colors, fontSizes, radii, spacing, tones } from '@shelfroute/core/theme';

/** Mantine's light variant draws shade 9 on shade 1; its filled variant uses shades 6 and 7. */
function createShades({ color, tint }: { color: string; tint: string }): MantineColorsTuple {
  const hoverColor = darken(color, 0.12);
  return [
    tint,
    tint,
    darken(tint, 0.03),
    lighten(color, 0.6),
    lighten(color, 0.4),
    lighten(color, 0.2),
    color,
    hoverColor,
    hoverColor,
    color,
  ];
}

const grayShades: MantineColorsTuple = [
  colors.background,
  colors.mutedTint,
  colors.border,
  colors.border,
  darken(colors.border, 0.08),
  colors.muted,
  colors.muted,
  colors.muted,
  colors.text,
  colors.text,
];

const FONT_FAMILY = 'Inter, sans-serif';
const CONTROL_HEIGHT = rem(40);
const overlayProps = { color: colors.text, backgroundOpacity: 0.45 };
const dialogStyles = {
  header: { alignItems: 'flex-start' },
  title: {
    fontSize: rem(fontSizes.lg),
    fontWeight: 700,
    lineHeight: 1.3,
    overflowWrap: 'anywhere',
  },
};

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  black: colors.text,
  white: colors.surface,
  primaryColor: 'primary',
  colors: {
    primary: createShades(tones.primary),
    success: createShades(tones.success),
    warning: createShades(tones.warning),
    error: createShades(tones.error),
    review: createShades(tones.review),
    muted: createShades(tones.muted),
    red: createShades(tones.error),
    gray: grayShades,
  },
  fontSizes: {
    xs: rem(fontSizes.xs),
    sm: rem(fontSizes.sm),
    md: rem(fontSizes.md),
    lg: rem(fontSizes.lg),
    xl: rem(fontSizes.xl),
  },
  fontWeights: { medium: '500' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: rem(fontSizes.panelTitle), fontWeight: '700' },
      h2: { fontSize: rem(fontSizes.lg), fontWeight: '700' },
      h3: { fontSize: rem(fontSizes.md), fontWeight: '600' },
      h4: { fontSize: rem(fontSizes.sm), fontWeight: '600' },
    },
  },
  spacing: {
    xs: rem(spacing.sm),
    sm: rem(spacing.md),
    md: rem(spacing.lg),
    lg: rem(spacing.xl),
    xl: rem(spacing.xxl),
  },
  radius: { sm: rem(radii.label), md: rem(radii.control), lg: rem(radii.card) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: { styles: { root: { '--button-height-sm': CONTROL_HEIGHT, fontWeight: 600 } } },
    Input: {
      styles: {
        wrapper: { '--input-height-sm': CONTROL_HEIGHT, '--input-padding-y-sm': rem(7.5) },
        input: { textOverflow: 'ellipsis' },
      },
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      styles: { label: { marginBottom: spacing.xs } },
    },
    Checkbox: { defaultProps: { radius: 'xs' } },
    Paper: { defaultProps: { radius: 'lg' } },
    // A list that floats over a form has the form's colours, so only a shadow sets it apart.
    Popover: { defaultProps: { shadow: 'lg', offset: spacing.xs } },
    Menu: { defaultProps: { radius: 'md' } },
    Modal: {
      defaultProps: { radius: 'lg', padding: 'lg', overlayProps },
      styles: dialogStyles,
    },
    Drawer: {
      defaultProps: { position: 'right', size: 600, padding: 'lg', overlayProps },
      styles: dialogStyles,
    },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--color-navy': colors.navy,
    '--color-background': colors.background,
    '--color-surface': colors.surface,
    '--color-border': colors.border,
    '--color-outline': colors.outline,
  },
  light: {},
  dark: {},
});
