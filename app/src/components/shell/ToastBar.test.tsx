import { act, render, screen } from '@testing-library/react-native';
import '../../i18n/setup';
import { showToast } from '../../stores/toasts';
import { ToastBar } from './ToastBar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast goes when its own time is up, not when that of the one before is', () => {
  render(<ToastBar />);
  act(() => showToast({ text: 'Event cancelled' }));
  act(() => {
    jest.advanceTimersByTime(2999);
    showToast({ text: 'Event restored' });
    jest.advanceTimersByTime(1);
  });
  expect(screen.queryByText('Event restored')).not.toBeNull();

  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Event restored')).toBeNull();
});
