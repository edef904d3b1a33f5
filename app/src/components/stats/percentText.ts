import { t } from 'i18next';

/** A rate from 0 to 1. No data is a dash, which is not the same as 0%. */
export function percentText(rate: number | null): string {
  return rate === null ? '–' : t('stats.percent', { percent: Math.round(rate * 100) });
}
