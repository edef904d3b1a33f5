import type { Team } from '@attendance/core/contract';
import { createContext, useContext } from 'react';

export const TeamContext = createContext<Team | null>(null);

/** The team that this screen belongs to. */
export function useTeam(): Team {
  const team = useContext(TeamContext);
  if (!team) throw new Error('useTeam needs a TeamScope around it');
  return team;
}
