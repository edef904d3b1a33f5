import { bothLanguages } from '../bothLanguages';

export const sharing = bothLanguages(
  {
    copied: 'Copied. Paste it into a message.',
    failed: 'Sharing did not work. Please try again.',
  },
  {
    copied: 'Kopiert. Füge es in eine Nachricht ein.',
    failed: 'Das Teilen hat nicht geklappt. Bitte versuche es erneut.',
  },
);
