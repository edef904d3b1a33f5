import { bothLanguages } from '../bothLanguages';

export const alerts = bothLanguages(
  {
    open: 'Open',
    channel: 'Reminders and changes',
    quietChannel: 'At night, without sound',
  },
  {
    open: 'Öffnen',
    channel: 'Erinnerungen und Änderungen',
    quietChannel: 'Nachts, ohne Ton',
  },
);
