/** Design tokens. The Paper theme and the Mantine theme both derive from these. */
export const colors = {
  primary: '#2B6CA8',
  primaryTint: '#E7F0F9',
  navy: '#16375A',
  success: '#17734A',
  successTint: '#E3F4EB',
  warning: '#8F5400',
  warningTint: '#FDF1DC',
  error: '#B92D2D',
  errorTint: '#FCE9E9',
  review: '#5A48B0',
  reviewTint: '#EEEBFA',
  text: '#16202C',
  muted: '#5B6878',
  mutedTint: '#EDF0F4',
  background: '#F4F6F9',
  surface: '#FFFFFF',
  border: '#E1E6ED',
  /** The outline of an unselected radio button, checkbox or empty tile. */
  outline: '#8894A3',
  /** Series in charts. They are too light for text. */
  chartNotDone: '#E8A7A7',
  chartNotPossible: '#E9A23B',
  chartUnplanned: '#8DB9E2',
} as const;

export const fontSizes = { xs: 12, sm: 14, md: 16, lg: 20, panelTitle: 24, xl: 30 } as const;
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { label: 8, control: 12, card: 14 } as const;

/** Pairs of a text colour and its background, each with a contrast of at least 4.5:1. */
export const tones = {
  primary: { color: colors.primary, tint: colors.primaryTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  error: { color: colors.error, tint: colors.errorTint },
  review: { color: colors.review, tint: colors.reviewTint },
  muted: { color: colors.muted, tint: colors.mutedTint },
} as const;
export type Tone = keyof typeof tones;

/** The tone of each task, review and outlet status. */
export const statusTones = {
  planned: 'muted',
  in_progress: 'primary',
  submitted: 'review',
  approved: 'success',
  returned: 'warning',
  cancelled: 'muted',
  missed: 'error',
  pending: 'review',
  rejected: 'error',
  merged: 'muted',
} as const satisfies Record<string, Tone>;
export type Status = keyof typeof statusTones;
