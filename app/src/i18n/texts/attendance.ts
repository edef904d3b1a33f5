import { bothLanguages } from '../bothLanguages';

export const attendance = bothLanguages(
  {
    title: 'Attendance',
    playersPresent: 'players present',
    all: 'All',
    none: 'None',
    fromAnswers: 'Those who answered In are ticked. Correct the list and save it.',
    save: 'Save attendance',
    saved: 'Attendance saved.',
    notStartedTitle: 'Not started yet',
    cancelled: 'This event is cancelled, so it does not count in the statistics.',
  },
  {
    title: 'Anwesenheit',
    playersPresent: 'anwesend',
    all: 'Alle',
    none: 'Niemand',
    fromAnswers: 'Wer zugesagt hat, ist abgehakt. Korrigiere die Liste und speichere sie.',
    save: 'Anwesenheit speichern',
    saved: 'Anwesenheit gespeichert.',
    notStartedTitle: 'Noch nicht begonnen',
    cancelled: 'Dieser Termin ist abgesagt und zählt nicht in der Statistik.',
  },
);
