import { bothLanguages } from '../bothLanguages';

export const profile = bothLanguages(
  {
    setupTitle: 'Your profile',
    editTitle: 'Edit profile',
    intro:
      'Tell your team who you are. Parents enter their own details here, and add children when they join a team.',
    name: 'Name',
    birthday: 'Birthday',
    birthdayHint: 'Teammates see the day and month. Only coaches see the year.',
    kind: 'Which fits you?',
    kinds: {
      player: 'I am 16+',
      parent: 'I am a parent',
    },
    kindHint: 'Under 16? Ask a parent to sign in and add you.',
    continue: 'Continue',
    choosePicture: {
      photo: 'Choose photo',
      logo: 'Choose logo',
    },
  },
  {
    setupTitle: 'Dein Profil',
    editTitle: 'Profil bearbeiten',
    intro:
      'Sag deinem Team, wer du bist. Eltern geben hier ihre eigenen Daten ein und fügen Kinder beim Beitritt zum Team hinzu.',
    name: 'Name',
    birthday: 'Geburtstag',
    birthdayHint: 'Das Team sieht Tag und Monat. Das Jahr sieht nur das Trainerteam.',
    kind: 'Was trifft auf dich zu?',
    kinds: {
      player: 'Ich bin 16+',
      parent: 'Ich bin Elternteil',
    },
    kindHint: 'Unter 16? Bitte deine Eltern, sich anzumelden und dich hinzuzufügen.',
    continue: 'Weiter',
    choosePicture: {
      photo: 'Foto wählen',
      logo: 'Logo wählen',
    },
  },
);
