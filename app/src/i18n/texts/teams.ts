import { bothLanguages } from '../bothLanguages';

export const teams = bothLanguages(
  {
    title: 'Your teams',
    create: 'Create team',
    join: 'Join by link/QR',
    emptyTitle: 'No team yet',
    emptyText:
      'Coaches create a team. Players and parents join with the link or QR code that they got from the team.',
    unanswered_one: '{{count}} event to answer',
    unanswered_other: '{{count}} events to answer',
    badge: {
      trial_one: 'Trial: {{count}} day left',
      trial_other: 'Trial: {{count}} days left',
      active: 'Subscribed',
      lapsed: 'Read-only',
    },
    name: 'Team name',
    sport: 'Sport',
    sportExample: 'Football, handball, hockey …',
    timeZone: 'Time zone',
    timeZoneHint: 'Everyone sees the team’s times in this zone.',
    trialNote:
      'You become the coach. The first {{days}} days are free, need no payment details and end by themselves.',
    logoFailed: 'The team was created without its logo. {{reason}}',
  },
  {
    title: 'Deine Teams',
    create: 'Team erstellen',
    join: 'Per Link/QR beitreten',
    emptyTitle: 'Noch kein Team',
    emptyText:
      'Das Trainerteam erstellt ein Team. Wer spielt oder Elternteil ist, tritt mit dem Link oder QR-Code des Teams bei.',
    unanswered_one: '{{count}} Termin offen',
    unanswered_other: '{{count}} Termine offen',
    badge: {
      trial_one: 'Test: noch {{count}} Tag',
      trial_other: 'Test: noch {{count}} Tage',
      active: 'Abo aktiv',
      lapsed: 'Schreibgeschützt',
    },
    name: 'Teamname',
    sport: 'Sportart',
    sportExample: 'Fußball, Handball, Hockey …',
    timeZone: 'Zeitzone',
    timeZoneHint: 'Alle sehen die Zeiten des Teams in dieser Zone.',
    trialNote:
      'Du übernimmst das Trainerteam. Die ersten {{days}} Tage sind kostenlos, brauchen keine Zahlungsdaten und enden von selbst.',
    logoFailed: 'Das Team wurde ohne Logo erstellt. {{reason}}',
  },
);
