import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, type GlyphName } from '../components/kit/Glyph';
import { Row } from '../components/kit/Layout';
import { Tappable } from '../components/kit/Tappable';
import { inkColor, Words } from '../components/kit/Words';
import { KeepReady } from '../queries/KeepReady';
import { AgendaScreen } from '../screens/schedule/AgendaScreen';
import { TeamListScreen } from '../screens/teams/TeamListScreen';
import { themedStyles, usePalette } from '../theme/usePalette';
import { deferredScreen } from './deferredScreen';
import type { TabRoutes } from './routes';
import { TeamScope } from './TeamScope';

const Tabs = createBottomTabNavigator<TabRoutes>();

const AbsencesScreen = deferredScreen('AbsencesScreen');
const SquadScreen = deferredScreen('SquadScreen');
const StatisticsScreen = deferredScreen('StatisticsScreen');
const AccountScreen = deferredScreen('AccountScreen');

const ICONS: Record<keyof TabRoutes, [active: GlyphName, idle: GlyphName]> = {
  Home: ['home', 'home-outline'],
  Absences: ['calendar-remove', 'calendar-remove-outline'],
  Squad: ['account-group', 'account-group-outline'],
  Statistics: ['chart-box', 'chart-box-outline'],
  Account: ['account-circle', 'account-circle-outline'],
};

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.hairline },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  marker: { width: 22, height: 3, borderRadius: 2 },
  activeMarker: { backgroundColor: palette.accent.ink },
}));

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row gap={0} role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const ink = active ? 'accent' : 'muted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph name={ICONS[name][active ? 0 : 1]} size={26} color={inkColor(palette, ink)} />
            <Words look="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`common.tabs.${name}`)}
            </Words>
            <View style={[styles.marker, active && styles.activeMarker]} />
          </Tappable>
        );
      })}
    </Row>
  );
}

/** The current team's tabs or, while none is chosen, the team list. */
export function TeamTabs(): ReactNode {
  return (
    <TeamScope otherwise={<TeamListScreen />}>
      <KeepReady />
      <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Home" component={AgendaScreen} />
        <Tabs.Screen name="Absences" component={AbsencesScreen} />
        <Tabs.Screen name="Squad" component={SquadScreen} />
        <Tabs.Screen name="Statistics" component={StatisticsScreen} />
        <Tabs.Screen name="Account" component={AccountScreen} />
      </Tabs.Navigator>
    </TeamScope>
  );
}
