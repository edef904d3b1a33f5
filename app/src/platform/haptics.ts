import { selectionAsync } from 'expo-haptics';

export function hapticTick(): void {
  // A device without a vibration motor may refuse, which costs nothing.
  selectionAsync().catch(() => {});
}
