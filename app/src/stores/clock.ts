import { type Day, dayIn } from '@attendance/core/rules';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedOnDevice } from './persistedOnDevice';

const TICK_MS = 1000;

/** How far the server's clock is ahead of this device's. Kept, so that it holds offline too. */
export const useClockOffset = create<{ millis: number }>()(
  persist(() => ({ millis: 0 }), { name: 'clockOffset', ...persistedOnDevice() }),
);

export function serverNow(): number {
  return Date.now() + useClockOffset.getState().millis;
}

export function syncClock(serverTime: string): void {
  const millis = Date.parse(serverTime) - Date.now();
  // Smaller differences are the network's delay, not the clock's.
  if (Math.abs(millis - useClockOffset.getState().millis) > TICK_MS) useClockOffset.setState({ millis });
}

const useTicks = create(() => ({ now: serverNow() }));
const tick = (): void => useTicks.setState({ now: serverNow() });
useClockOffset.subscribe(tick);

export function startClock(): () => void {
  tick();
  const timer = setInterval(tick, TICK_MS);
  return () => clearInterval(timer);
}

/** Something that depends on the server's time. The component redraws only when the result changes. */
export function useByClock<T extends string | number | boolean | null>(derive: (now: number) => T): T {
  return useTicks((ticks) => derive(ticks.now));
}

export function useToday(timeZone: string): Day {
  return useByClock((now) => dayIn(now, timeZone));
}
