import { eventually, type Text, type Ui } from '../support/stage';
import { phone } from './phone';

const CONTROL_ROLES = /^(button|radio|checkbox|tab)$/;

/** The app's modules as of its last launch: a restart loads every one anew. */
const testing = () => require('@testing-library/react-native/pure');

/** A sheet covers the screen behind it. */
function front() {
  const { screen, within } = testing();
  const [sheet] = screen.UNSAFE_queryAllByType('Modal');
  return sheet ? within(sheet) : screen;
}

function isDisabled(control) {
  return Boolean(control.props.accessibilityState?.disabled);
}

function findControl(name: Text) {
  const [control] = front().queryAllByRole(CONTROL_ROLES, { name });
  if (!control) throw new Error(`No control "${name}" in: ${shownTexts().join(' | ')}`);
  return control;
}

function shownTexts(): string[] {
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  const { screen, isHiddenFromAccessibility } = testing();
  return screen.UNSAFE_root.findAll((node) => node.type === 'Text', { deep: false })
    .filter((node) => !isHiddenFromAccessibility(node))
    .map(textOf);
}

const plain = (text: string) => text.replace(/\s+/g, ' ').toLowerCase();
const holds = (wanted: Text) => (text: string) =>
  typeof wanted === 'string' ? plain(text).includes(plain(wanted)) : wanted.test(text);

const field = (label: string) =>
  front()
    .getAllByLabelText(label)
    .findLast((node) => node.type === 'TextInput');

/** Updates that come from the network happen outside React's `act`, as they do on a phone. */
async function step(action: () => unknown) {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await eventually(action);
}

export async function closeApp() {
  if (!globalThis.appIsOpen) return;
  testing().cleanup();
  globalThis.appIsOpen = false;
  await new Promise((resolve) => setTimeout(resolve, 20));
}

const tap: Ui['tap'] = (name) =>
  step(() => {
    const control = findControl(name);
    expect(isDisabled(control)).toBe(false);
    testing().fireEvent.press(control);
  });

export const phoneUi: Ui = {
  async launch(path = '/') {
    await closeApp();
    jest.resetModules();
    phone().link = path === '/' ? null : `teamattendance:/${path}`;
    const App = require('../../app/App').default;
    testing().render(require('react').createElement(App));
    globalThis.appIsOpen = true;
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  },
  tap,
  type: (label, text) => step(() => testing().fireEvent.changeText(field(label), text)),
  async pick(label, value) {
    const picked = value.includes(':') ? new Date(`2001-01-01T${value}:00Z`) : new Date(`${value}T12:00:00`);
    await tap(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
    if (require('react-native').Platform.OS === 'android') {
      const [picker] = require('@react-native-community/datetimepicker').DateTimePickerAndroid.open.mock
        .lastCall;
      return step(() => void testing().act(() => picker.onValueChange({}, picked)));
    }
    await step(() =>
      testing().fireEvent(testing().screen.getByTestId('date-wheel'), 'valueChange', {}, picked),
    );
    await tap('Done');
  },
  see: (wanted) =>
    step(() => {
      if (!shownTexts().some(holds(wanted)))
        throw new Error(`No "${wanted}" in: ${shownTexts().join(' | ')}`);
    }),
  seeNo: (wanted) => step(() => expect(shownTexts().filter(holds(wanted))).toEqual([])),
  seeInOrder: (texts) =>
    step(() => {
      const missing = [...texts];
      for (const text of shownTexts()) if (missing.length > 0 && holds(missing[0])(text)) missing.shift();
      if (missing.length > 0)
        throw new Error(`No "${missing[0]}" in its place in: ${shownTexts().join(' | ')}`);
    }),
  seeControl: (name, { checked, disabled } = {}) =>
    step(() => {
      const control = findControl(name);
      if (checked !== undefined) expect(control.props.accessibilityState.checked).toBe(checked);
      if (disabled !== undefined) expect(isDisabled(control)).toBe(disabled);
    }),
  seeValue: (label, value) => step(() => expect(field(label).props.value).toBe(value)),
  openNotice: (text) =>
    step(() => {
      const request = phone().notifications.find(({ content }) => content.body.includes(text));
      if (!request) throw new Error(`No notification "${text}"`);
      phone().notificationListeners.forEach((listener) => listener({ notification: { request } }));
    }),
  async setOffline(offline) {
    phone().offline = offline;
    if (offline) phone().sockets.forEach((socket) => socket.terminate());
    phone().networkListeners.forEach((listener) => listener({ isConnected: !offline }));
  },
  storedOnDevice: async () => phone().database.exec('SELECT value FROM entries')[0]?.values.join('\n') ?? '',
  clipboard: async () => phone().clipboard,
};
