import type { Language } from '@attendance/core/rules';

/** expo-localization would load the browser's locale data for this, which delays the first screen. */
export function deviceLanguage(): Language {
  return /^de\b/i.test(navigator.language) ? 'de' : 'en';
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
