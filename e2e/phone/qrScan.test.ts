import { enterJoinScreen, enterTab, joinWithChildAndAnswer } from '../support/joining';
import { eventually } from '../support/stage';
import { World } from '../support/world';
import { takeNewPhone } from './phone';
import { closeApp, phoneUi as ui } from './phoneUi';

const testing = () => require('@testing-library/react-native/pure');
const cameras = () => testing().screen.UNSAFE_queryAllByType('CameraView');
const askForCamera = () => require('expo-camera').Camera.requestCameraPermissionsAsync;

const holdUp = (data: string) =>
  eventually(() => testing().fireEvent(cameras()[0], 'barcodeScanned', { type: 'qr', data }));

async function changePhone() {
  await closeApp();
  takeNewPhone();
}

afterEach(changePhone);

test('acceptance 5: a parent scans what the coach’s phone put into its QR code', async () => {
  const world = new World();
  const { team, coach } = await world.team();
  await enterTab(ui, coach, team, 'Team');
  await ui.tap('Invite');
  await ui.see(team.inviteCode);
  const drawn = testing().screen.UNSAFE_getByType(require('react-native-qrcode-svg').default).props.value;
  await changePhone();

  await enterJoinScreen(ui, await world.person('Maria Mother', 'parent'));
  await ui.seeControl('Scan QR code');
  expect(askForCamera()).not.toHaveBeenCalled();
  await ui.tap('Scan QR code');
  await holdUp('WIFI:S:Clubhouse;;');
  await ui.see('This QR code is not a team invite');
  await holdUp(drawn);
  await ui.see('Who joins?');
  expect(cameras()).toEqual([]);
  await joinWithChildAndAnswer({ ui, world }, team, coach);
});

test('a camera that is refused, or does not start, offers pasting', async () => {
  await enterJoinScreen(ui, await new World().person('Paul Player'));
  askForCamera().mockResolvedValueOnce({ granted: false });
  await ui.tap('Scan QR code');
  await ui.see('Paste the invite link below instead');
  expect(cameras()).toEqual([]);

  await ui.tap('Scan QR code');
  await ui.see('Point the camera');
  testing().fireEvent(cameras()[0], 'mountError', { message: 'The camera is in use' });
  await ui.see('Paste the invite link below instead');
});
