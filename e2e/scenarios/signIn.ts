import { enterCode, scenario } from '../support/stage';

export const scenarios = [
  scenario(
    'an address and a code work as people paste them, and the session outlasts a restart',
    async ({ ui, world }) => {
      const { coach } = await world.team();
      await ui.launch();
      await ui.type('E-mail address', ` ${coach.email.toUpperCase()} `);
      await ui.tap('Send code');
      await ui.see('The code is 123456');
      await ui.seeControl(/^New code in \d+ s$/, { disabled: true });
      await ui.type('6-digit code', ' 123 456');
      await ui.tap('Sign in');
      await ui.seeControl('Lions');
      await ui.launch();
      await ui.seeControl('Lions');
    },
  ),

  scenario('bad input is named, stays in its field, and shows the attempts left', async ({ ui, world }) => {
    await ui.launch();
    await ui.type('E-mail address', 'coach.example.com');
    await ui.tap('Send code');
    await ui.see('This is not an e-mail address');
    await ui.seeValue('E-mail address', 'coach.example.com');
    await ui.type('E-mail address', world.newEmail());
    await ui.tap('Send code');
    await ui.type('6-digit code', '000000');
    await ui.tap('Sign in');
    await ui.see('Wrong code. 4 attempts left.');
  }),

  scenario('with no network it says so, and another try works once it is back', async ({ ui, world }) => {
    await ui.launch();
    await ui.type('E-mail address', world.newEmail());
    await ui.setOffline(true);
    await ui.see('Signing in needs a connection');
    await ui.tap('Send code');
    await ui.seeControl('Try again');
    await ui.setOffline(false);
    await ui.tap('Try again');
    await ui.see('The code is 123456');
  }),

  scenario('a session that the server ends returns to sign-in', async ({ ui, world }) => {
    const person = await world.person('Paul Player');
    await ui.launch();
    await enterCode(ui, person.email);
    await ui.see('Your teams');
    await person.call('DELETE', '/me');
    await ui.see('Your session has ended');
  }),
];
