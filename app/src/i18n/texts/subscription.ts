import { bothLanguages } from '../bothLanguages';

export const subscription = bothLanguages(
  {
    title: 'Subscription',
    headline: {
      trial_one: '{{count}} day of trial left',
      trial_other: '{{count}} days of trial left',
      active: 'Subscribed',
      lapsed: 'Read-only',
    },
    detail: {
      trial:
        'The trial ends by itself on {{day}}. Without a subscription the team is read-only from then on.',
      active: 'The subscription runs until {{day}}.',
      lapsed: 'Everything can still be read. Answering and changing work again with a subscription.',
    },
    wholeTeam: 'One subscription covers the whole team, however large.',
    noPayment: 'No payment is taken.',
    coachesOnly: 'Only a coach can subscribe.',
    purchase: 'Subscribe',
    restore: 'Restore subscription',
    nothingToRestore: 'This team has no earlier subscription.',
    end: 'End subscription',
    endTitle: 'End the subscription?',
    endText: 'The team is read-only for everyone at once, and reminders stop.',
    endNow: 'End now',
  },
  {
    title: 'Abo',
    headline: {
      trial_one: 'Noch {{count}} Tag Testphase',
      trial_other: 'Noch {{count}} Tage Testphase',
      active: 'Abo aktiv',
      lapsed: 'Schreibgeschützt',
    },
    detail: {
      trial: 'Die Testphase endet am {{day}} von selbst. Ohne Abo ist das Team danach schreibgeschützt.',
      active: 'Das Abo läuft bis zum {{day}}.',
      lapsed: 'Alles bleibt lesbar. Antworten und Ändern geht wieder mit einem Abo.',
    },
    wholeTeam: 'Ein Abo gilt für das ganze Team, egal wie groß.',
    noPayment: 'Es wird nichts abgebucht.',
    coachesOnly: 'Nur das Trainerteam kann ein Abo abschließen.',
    purchase: 'Abo abschließen',
    restore: 'Abo wiederherstellen',
    nothingToRestore: 'Dieses Team hat kein früheres Abo.',
    end: 'Abo beenden',
    endTitle: 'Abo beenden?',
    endText: 'Das Team ist sofort für alle schreibgeschützt, und Erinnerungen entfallen.',
    endNow: 'Jetzt beenden',
  },
);
