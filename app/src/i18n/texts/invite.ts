import { bothLanguages } from '../bothLanguages';

export const invite = bothLanguages(
  {
    title: 'Invite',
    intro: 'Players and parents scan this code or open the link. Whoever joins can answer at once.',
    qr: 'QR code of the invite',
    copy: 'Copy link',
    copied: 'Link copied',
    notCopied: 'Copying did not work. Select the link and copy it by hand.',
    share: 'Share',
    message: 'Join {{team}} in Team Attendance: {{link}}',
    regenerate: 'Regenerate link',
    regenerateTitle: 'Regenerate the link?',
    regenerateText: 'The old link and QR code stop working. Everyone who has joined stays in the team.',
    regenerated: 'The old link no longer works.',
    personalAction: {
      guardian: 'Invite a parent',
      self: 'Invite to own account',
    },
    personal: {
      guardian: 'Whoever uses this becomes a parent of {{name}} here. It works once, until {{day}}.',
      self: 'With this, {{name}} takes over this place with their own account. It works once, until {{day}}.',
    },
  },
  {
    title: 'Einladen',
    intro:
      'Wer spielt oder Elternteil ist, scannt diesen Code oder öffnet den Link und kann sofort antworten.',
    qr: 'QR-Code der Einladung',
    copy: 'Link kopieren',
    copied: 'Link kopiert',
    notCopied: 'Kopieren hat nicht geklappt. Markiere den Link und kopiere ihn selbst.',
    share: 'Teilen',
    message: 'Tritt {{team}} in Team Attendance bei: {{link}}',
    regenerate: 'Link erneuern',
    regenerateTitle: 'Link erneuern?',
    regenerateText:
      'Der alte Link und QR-Code gelten dann nicht mehr. Wer schon beigetreten ist, bleibt im Team.',
    regenerated: 'Der alte Link gilt nicht mehr.',
    personalAction: {
      guardian: 'Elternteil einladen',
      self: 'Zu eigenem Konto einladen',
    },
    personal: {
      guardian: 'Wer das verwendet, wird hier Elternteil von {{name}}. Es gilt einmal, bis {{day}}.',
      self: 'Damit übernimmt {{name}} diesen Platz mit einem eigenen Konto. Es gilt einmal, bis {{day}}.',
    },
  },
);
