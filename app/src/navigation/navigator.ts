import { createNavigationContainerRef } from '@react-navigation/native';
import { chooseTeam } from '../stores/session';
import type { StackRoutes } from './routes';

/** For what is drawn outside the navigator, such as a sheet or a notification. */
export const navigator = createNavigationContainerRef<StackRoutes>();

/** Opens a team's Home with nothing behind it; with null, the team list. */
export function openTeam(teamId: string | null): void {
  chooseTeam(teamId);
  navigator.reset({ routes: [{ name: 'Tabs' }] });
}
