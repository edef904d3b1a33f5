import { bothLanguages } from '../bothLanguages';

export const signin = bothLanguages(
  {
    tagline: 'In, Unsure or Out with one tap.',
    email: 'E-mail address',
    emailHint: 'You get a 6-digit code. No password needed.',
    sendCode: 'Send code',
    code: '6-digit code',
    verify: 'Sign in',
    delivery: {
      mail: 'We sent a code to {{email}}. It is valid for 10 minutes.',
      standIn: 'This is a local test server, so no e-mail goes to {{email}}. The code is 123456.',
      terminal: 'This server sends no e-mail. The code for {{email}} is printed on its terminal.',
      earlier: 'A code for {{email}} was made a short while ago. Enter that one.',
    },
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    otherEmail: 'Use another address',
    offline: 'You are offline. Signing in needs a connection.',
    signOut: 'Sign out',
    signOutAnyway: 'Sign out anyway',
    unsentTitle_one: '{{count}} answer is not sent yet',
    unsentTitle_other: '{{count}} answers are not sent yet',
    unsentText: 'Signing out deletes unsent answers from this device, and your coach will not see them.',
  },
  {
    tagline: 'Zu- oder absagen mit einem Tipp.',
    email: 'E-Mail-Adresse',
    emailHint: 'Du bekommst einen 6-stelligen Code. Ganz ohne Passwort.',
    sendCode: 'Code senden',
    code: '6-stelliger Code',
    verify: 'Anmelden',
    delivery: {
      mail: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
      standIn:
        'Das ist ein lokaler Testserver, daher geht keine E-Mail an {{email}}. Der Code lautet 123456.',
      terminal: 'Dieser Server sendet keine E-Mails. Der Code für {{email}} steht in seinem Terminal.',
      earlier: 'Für {{email}} wurde vor Kurzem ein Code erstellt. Gib diesen ein.',
    },
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s',
    otherEmail: 'Andere Adresse verwenden',
    offline: 'Du bist offline. Zum Anmelden brauchst du eine Verbindung.',
    signOut: 'Abmelden',
    signOutAnyway: 'Trotzdem abmelden',
    unsentTitle_one: '{{count}} Antwort ist noch nicht gesendet',
    unsentTitle_other: '{{count}} Antworten sind noch nicht gesendet',
    unsentText:
      'Beim Abmelden werden ungesendete Antworten von diesem Gerät gelöscht, und das Trainerteam sieht sie nicht.',
  },
);
