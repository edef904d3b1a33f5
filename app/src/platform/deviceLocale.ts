import type { Language } from '@attendance/core/rules';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceLanguage(): Language {
  return getLocales()[0].languageCode === 'de' ? 'de' : 'en';
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
