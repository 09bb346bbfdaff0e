import type { ColorName } from '@/constants/design';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** Each pair has a contrast of 4.5:1 or more in both palettes. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'border' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
