import { bothLanguages } from '../bothLanguages';

export const squad = bothLanguages(
  {
    title: 'Squad',
    you: 'You',
    yourChild: 'Your child',
    parents_one: 'Parent: {{names}}',
    parents_other: 'Parents: {{names}}',
    parentsTitle: 'Parents',
    notReached: 'Not reached yet',
    born: 'Born {{day}}',
    joined: '{{count}} joined',
    withoutAccount:
      '{{count}} without account: {{throughParent}} through a parent, {{notReached}} not reached',
    allHaveAccounts: 'Everyone in the squad has an account.',
    seasonRate: 'Attendance this season',
    tickedEvents_one: '{{season}} · {{count}} event ticked',
    tickedEvents_other: '{{season}} · {{count}} events ticked',
    add: 'Add to the squad',
    addHint:
      'For someone who has not joined yet. You can answer for them, and send them or a parent a personal invite.',
    makeCoach: 'Make coach',
    makePlayer: 'Make player',
    makeCoachText: '{{name}} can then change everything in this team, and sees all reasons and absences.',
    makePlayerText: '{{name}} stays in the squad, without a coach’s rights.',
    unlink: 'Remove link',
    unlinkName: 'Remove link to {{parent}}',
    unlinkText:
      '{{parent}} can no longer answer for {{name}}, and loses access unless they have someone else in this team.',
    remove: 'Remove from team',
    removeTitle: 'Remove {{name}}?',
    removeText:
      'Access ends at once, and answers to coming events go. With a new team link, the old one stops working for everyone.',
    removeAndRegenerate: 'Remove and regenerate link',
    removeOnly: 'Only remove',
    leave: 'Leave team',
    leaveTitle: 'Leave {{team}}?',
    leaveText:
      'This takes {{names}} out of the squad, with all answers to coming events. To come back you need the team’s link.',
  },
  {
    title: 'Kader',
    you: 'Du',
    yourChild: 'Dein Kind',
    parents_one: 'Elternteil: {{names}}',
    parents_other: 'Eltern: {{names}}',
    parentsTitle: 'Eltern',
    notReached: 'Noch nicht erreicht',
    born: 'Geboren am {{day}}',
    joined: '{{count}} beigetreten',
    withoutAccount: '{{count}} ohne Konto: {{throughParent}} über Eltern, {{notReached}} nicht erreicht',
    allHaveAccounts: 'Alle im Kader haben ein Konto.',
    seasonRate: 'Anwesenheit in dieser Saison',
    tickedEvents_one: '{{season}} · {{count}} Termin erfasst',
    tickedEvents_other: '{{season}} · {{count}} Termine erfasst',
    add: 'Zum Kader hinzufügen',
    addHint:
      'Für jemanden, der noch nicht beigetreten ist. Du kannst für die Person antworten und ihr oder den Eltern eine persönliche Einladung senden.',
    makeCoach: 'Ins Trainerteam holen',
    makePlayer: 'Trainerrolle entziehen',
    makeCoachText: '{{name}} kann dann alles in diesem Team ändern und sieht alle Gründe und Abwesenheiten.',
    makePlayerText: '{{name}} bleibt im Kader, ohne die Rechte des Trainerteams.',
    unlink: 'Verknüpfung entfernen',
    unlinkName: 'Verknüpfung mit {{parent}} entfernen',
    unlinkText:
      '{{parent}} kann nicht mehr für {{name}} antworten und verliert ohne weitere Person in diesem Team den Zugriff.',
    remove: 'Aus dem Team entfernen',
    removeTitle: '{{name}} entfernen?',
    removeText:
      'Der Zugriff endet sofort, und Antworten zu kommenden Terminen entfallen. Mit einem neuen Team-Link gilt der alte für niemanden mehr.',
    removeAndRegenerate: 'Entfernen und Link erneuern',
    removeOnly: 'Nur entfernen',
    leave: 'Team verlassen',
    leaveTitle: '{{team}} verlassen?',
    leaveText:
      'Damit nimmst du {{names}} aus dem Kader, samt Antworten zu kommenden Terminen. Für die Rückkehr brauchst du den Link des Teams.',
  },
);
