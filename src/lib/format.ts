import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TFunction } from 'i18next';

type AgeUnit = 'xSeconds' | 'xMinutes' | 'xHours' | 'xDays' | 'xMonths' | 'xYears';

/** Rounds to what GPS can resolve and a driver can read: 5 m nearby, 10 m beyond 100 m. */
export function roundDistanceMeters(meters: number): number {
  const stepMeters = meters < 100 ? 5 : 10;
  return Math.round(meters / stepMeters) * stepMeters;
}

export function createFormatters(t: TFunction) {
  return {
    formatDistance(meters: number): string {
      const roundedMeters = roundDistanceMeters(meters);
      return roundedMeters < 1000
        ? t('common.meters', { value: roundedMeters })
        : t('common.kilometers', { value: Math.round(meters / 100) / 10 });
    },

    /** Whole minutes, never fewer than one. */
    formatDuration(seconds: number): string {
      return t('common.minutes', { value: Math.max(1, Math.round(seconds / 60)) });
    },

    formatAge(ageMs: number): string {
      return formatDistanceStrict(0, Math.max(0, ageMs), {
        roundingMethod: 'floor',
        locale: { formatDistance: (unit, count) => t(`common.age.${unit as AgeUnit}`, { count }) },
      });
    },

    formatPercent(ratio: number): string {
      return t('common.percent', { value: Math.round(ratio * 100) });
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
