import { enterTeam, eventually } from '../support/stage';
import { World } from '../support/world';
import { phone, takeNewPhone } from './phone';
import { closeApp, phoneUi as ui } from './phoneUi';

const world = new World();

afterEach(async () => {
  await closeApp();
  takeNewPhone();
});

async function teamWithEvent() {
  const { team, coach } = await world.team();
  const player = await world.player(team);
  const event = await world.event(coach, team);
  return { team, coach, player, event, remind: () => coach.call('POST', `/events/${event.id}/remind`) };
}

test('the device’s own token is registered, and signing out clears the notifications', async () => {
  const { team, player, remind } = await teamWithEvent();
  phone().pushToken = `device-${player.email}`;
  await enterTeam(ui, player, team);
  await eventually(async () =>
    expect((await player.call('GET', '/me')).pushTokens).toEqual([phone().pushToken]),
  );
  await remind();
  await eventually(() => expect(phone().notifications).toHaveLength(1));
  await ui.tap('Account');
  await ui.tap('Sign out');
  await eventually(() => expect(phone().notifications).toEqual([]));
});

test('a notice from before the launch is not shown again', async () => {
  const { team, coach, player, remind } = await teamWithEvent();
  await remind();
  await enterTeam(ui, player, team);
  const later = await world.event(coach, team, { title: 'Sprints' });
  await coach.call('POST', `/events/${later.id}/remind`);
  await eventually(() =>
    expect(phone().notifications.map(({ content }) => content.body)).toEqual([
      expect.stringContaining('Sprints'),
    ]),
  );
});

test('a tap that launches the app opens the event', async () => {
  const { team, player, event } = await teamWithEvent();
  await enterTeam(ui, player, team);
  const content = { data: { teamId: team.id, eventId: event.id } };
  phone().lastNotificationTap = { notification: { request: { content } } };
  await ui.launch();
  await ui.see('No open duties');
  expect(phone().lastNotificationTap).toBeNull();
});

test('the first notice asks for permission, and shows as a toast when that is refused', async () => {
  const { team, player, remind } = await teamWithEvent();
  await enterTeam(ui, player, team);
  const { getPermissionsAsync, requestPermissionsAsync } = require('expo-notifications');
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  await remind();
  await ui.see('Please answer for Paul Player');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone().notifications).toEqual([]);
});

test.each([true, false])('a notice with silent %s makes a sound only when it is not', async (silent) => {
  jest.resetModules();
  const library = require('expo-notifications');
  const display = require('../../app/src/platform/notifications').openNoticeDisplay(jest.fn());
  await display.show({ id: 'notice', text: 'Please answer', teamId: 'team', eventId: null, silent });

  const [request] = phone().notifications;
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  expect(request).toMatchObject({
    content: { sound: !silent },
    trigger: { channelId: silent ? 'quiet' : 'notices' },
  });
  expect(await handleNotification({ request })).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: !silent,
  });
  const mutedChannels = library.setNotificationChannelAsync.mock.calls.map(
    ([, channel]) => channel.sound === null,
  );
  expect(mutedChannels).toEqual(require('react-native').Platform.OS === 'android' ? [silent] : []);
});
