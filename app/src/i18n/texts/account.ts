import { bothLanguages } from '../bothLanguages';

export const account = bothLanguages(
  {
    switchTeam: 'Switch team',
    switchTeamHint: 'Or create or join another',
    language: 'Language',
    languages: {
      en: 'English',
      de: 'Deutsch',
    },
    accent: 'Theme',
    accents: {
      blue: 'Blue',
      red: 'Red',
      pink: 'Pink',
    },
    appearance: 'Appearance',
    appearances: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    mail: 'Reminders and notices by e-mail',
    noTracking: 'No ads, no tracking.',
    dataLocation: 'Your data is stored in {{place}}.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteText:
      'Your name, e-mail address, photo, birthday, reasons and absences are erased. Past answers remain as anonymous counts. This cannot be undone.',
    childrenGoToo_one: '{{names}} has no other parent here, and is erased and leaves the team too.',
    childrenGoToo_other:
      'These children have no other parent here, and are erased and leave their teams too: {{names}}',
    lastCoachTitle: 'Your team needs a coach',
    lastCoach: 'You are the only coach of {{names}}. First make someone else a coach, or delete the team.',
  },
  {
    switchTeam: 'Team wechseln',
    switchTeamHint: 'Oder ein weiteres erstellen oder beitreten',
    language: 'Sprache',
    languages: {
      en: 'English',
      de: 'Deutsch',
    },
    accent: 'Farbe',
    accents: {
      blue: 'Blau',
      red: 'Rot',
      pink: 'Pink',
    },
    appearance: 'Darstellung',
    appearances: {
      system: 'System',
      light: 'Hell',
      dark: 'Dunkel',
    },
    mail: 'Erinnerungen und Hinweise per E-Mail',
    noTracking: 'Keine Werbung, kein Tracking.',
    dataLocation: 'Speicherort deiner Daten: {{place}}.',
    delete: 'Konto löschen',
    deleteTitle: 'Dein Konto löschen?',
    deleteText:
      'Name, E-Mail-Adresse, Foto, Geburtstag, Gründe und Abwesenheiten werden gelöscht. Frühere Antworten bleiben als anonyme Zahlen. Das lässt sich nicht rückgängig machen.',
    childrenGoToo_one:
      '{{names}} hat hier keinen weiteren Elternteil, wird ebenfalls gelöscht und verlässt das Team.',
    childrenGoToo_other:
      'Diese Kinder haben hier keinen weiteren Elternteil, werden ebenfalls gelöscht und verlassen ihre Teams: {{names}}',
    lastCoachTitle: 'Dein Team braucht ein Trainerteam',
    lastCoach:
      'Du bist allein im Trainerteam von {{names}}. Hole zuerst jemand anderen dazu oder lösche das Team.',
  },
);
