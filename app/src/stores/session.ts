import type { User } from '@attendance/core/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedOnDevice } from './persistedOnDevice';

interface Account {
  /** Stays after a 401, to tell whether the same person signs in again. */
  user: User | null;
  currentTeamId: string | null;
}

export const useAccount = create<Account>()(
  persist((): Account => ({ user: null, currentTeamId: null }), { name: 'account', ...persistedOnDevice() }),
);

interface SessionState {
  launched: boolean;
  token: string | null;
  /** The server ended the session, which the sign-in screen explains. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ launched: false, token: null, expired: false }));

/** For screens behind the sign-in. */
export function useUser(): User {
  const user = useAccount((account) => account.user);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}

export function rememberUser(user: User): void {
  // A reply may arrive after its user has signed out.
  if (useAccount.getState().user?.id === user.id) useAccount.setState({ user });
}

export function chooseTeam(teamId: string | null): void {
  useAccount.setState({ currentTeamId: teamId });
}
