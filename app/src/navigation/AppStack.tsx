import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EventScreen } from '../screens/schedule/EventScreen';
import { TeamListScreen } from '../screens/teams/TeamListScreen';
import { usePalette } from '../theme/usePalette';
import { deferredScreen, loadDeferredScreens } from './deferredScreen';
import { links } from './links';
import { navigator } from './navigator';
import type { StackRoutes } from './routes';
import { TeamScope } from './TeamScope';
import { TeamTabs } from './TeamTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// Late enough to leave the first screen alone, and early enough for the first tap.
const PRELOAD_AFTER_MS = 500;

function inTeam({ route, children }: { route: { params?: object }; children: ReactNode }): ReactElement {
  return <TeamScope teamId={(route.params as { teamId?: string } | undefined)?.teamId}>{children}</TeamScope>;
}

const screens = (
  <>
    <Stack.Screen name="Tabs" component={TeamTabs} />
    <Stack.Screen name="Teams" component={TeamListScreen} />
    <Stack.Screen name="NewTeam" component={deferredScreen('NewTeamScreen')} />
    <Stack.Screen name="Join" component={deferredScreen('JoinScreen')} />
    <Stack.Screen name="Notices" component={deferredScreen('NoticesScreen')} />
    <Stack.Screen name="MyAccount" component={deferredScreen('AccountScreen')} />
    <Stack.Screen name="EditProfile" component={deferredScreen('EditProfileScreen')} />
    <Stack.Group screenLayout={inTeam}>
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="EventEditor" component={deferredScreen('EventEditorScreen')} />
      <Stack.Screen name="PastEvents" component={deferredScreen('PastEventsScreen')} />
      <Stack.Screen name="Carpools" component={deferredScreen('CarpoolsScreen')} />
      <Stack.Screen name="Duties" component={deferredScreen('DutiesScreen')} />
      <Stack.Screen name="Attendance" component={deferredScreen('AttendanceScreen')} />
      <Stack.Screen name="AbsenceEditor" component={deferredScreen('AbsenceEditorScreen')} />
      <Stack.Screen name="Invite" component={deferredScreen('InviteScreen')} />
      <Stack.Screen name="TeamSettings" component={deferredScreen('TeamSettingsScreen')} />
      <Stack.Screen name="Subscription" component={deferredScreen('SubscriptionScreen')} />
    </Stack.Group>
  </>
);

export function AppStack(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const base = palette.dark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    const timer = setTimeout(loadDeferredScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      ref={navigator}
      linking={links}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{screens}</Stack.Navigator>
    </NavigationContainer>
  );
}
