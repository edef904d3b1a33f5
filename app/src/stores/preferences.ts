import type { Language } from '@attendance/core/rules';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceLanguage } from '../platform/deviceLocale';
import type { Accent } from '../theme/palettes';
import { persistedOnDevice } from './persistedOnDevice';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  language: Language;
  accent: Accent;
  appearance: (typeof APPEARANCES)[number];
}

/** Choices of this device, which outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: deviceLanguage(), accent: 'blue', appearance: 'system' }), {
    name: 'preferences',
    ...persistedOnDevice(),
  }),
);
