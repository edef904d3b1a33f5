import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'Absences' | 'Squad' | 'Statistics' | 'Account', undefined>;

export interface EventParams {
  teamId: string;
  eventId: string;
}

/** A screen with a `teamId` belongs to that team; the other team screens to the current one. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Teams: undefined;
  NewTeam: undefined;
  Join: { code?: string } | undefined;
  Notices: undefined;
  MyAccount: undefined;
  EditProfile: undefined;
  Event: EventParams;
  EventEditor: { teamId: string; eventId?: string };
  PastEvents: undefined;
  Carpools: EventParams;
  Duties: EventParams;
  Attendance: EventParams;
  AbsenceEditor: { teamId: string; memberId?: string; absenceId?: string };
  Invite: undefined;
  TeamSettings: undefined;
  Subscription: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // React Navigation reads the routes for `useNavigation` from here.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
