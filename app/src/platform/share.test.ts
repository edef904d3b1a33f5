import { Share, TurboModuleRegistry } from 'react-native';
import { useToasts } from '../stores/toasts';
import { shareText } from './share';

const nativeShare = { getConstants: () => ({}), open: jest.fn() };

const { getEnforcing } = TurboModuleRegistry;

function installNativeModule() {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'RNShare' ? nativeShare : getEnforcing(name)));
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'RNShare' ? nativeShare : null));
}

afterEach(() => {
  jest.restoreAllMocks();
  useToasts.setState({ toast: null });
});

test('without the native module, as in Expo Go, React Native’s own sheet opens', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareText('In (1)');
  expect(share).toHaveBeenCalledWith({ message: 'In (1)' });
});

test('with the native module the library opens the sheet, and backing out is no failure', async () => {
  installNativeModule();
  nativeShare.open.mockResolvedValue({ success: false, message: '' });
  await shareText('In (1)');
  expect(nativeShare.open).toHaveBeenCalledWith(expect.objectContaining({ message: 'In (1)' }));
  expect(useToasts.getState().toast).toBeNull();
});

test('a sheet that does not open is reported', async () => {
  installNativeModule();
  nativeShare.open.mockRejectedValue(new Error('No activity'));
  await shareText('In (1)');
  expect(useToasts.getState().toast).toMatchObject({ failed: true });
});
