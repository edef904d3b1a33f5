import { bothLanguages } from '../bothLanguages';

export const coachTools = bothLanguages(
  {
    title: 'Coach tools',
    remind: 'Remind non-responders',
    reminded_zero: 'There was nobody to remind.',
    reminded_one: '{{count}} member reminded.',
    reminded_other: '{{count}} members reminded.',
    lastReminder: 'Last reminder: {{when}}',
    tick: 'Tick attendance',
    lock: 'Lock answers',
    unlock: 'Unlock answers',
    edit: 'Edit event',
    share: 'Share answers',
    onlyTitle: 'For coaches only',
    onlyText: 'Ask a coach of this team to make the change.',
  },
  {
    title: 'Werkzeuge fürs Trainerteam',
    remind: 'An Antwort erinnern',
    reminded_zero: 'Es gab niemanden zu erinnern.',
    reminded_one: '{{count}} Mitglied erinnert.',
    reminded_other: '{{count}} Mitglieder erinnert.',
    lastReminder: 'Letzte Erinnerung: {{when}}',
    tick: 'Anwesenheit abhaken',
    lock: 'Antworten sperren',
    unlock: 'Antworten entsperren',
    edit: 'Termin bearbeiten',
    share: 'Antworten teilen',
    onlyTitle: 'Nur fürs Trainerteam',
    onlyText: 'Bitte das Trainerteam um die Änderung.',
  },
);
