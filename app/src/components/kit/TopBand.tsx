import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAND_HEIGHT, TOUCH_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { GlyphButton } from './GlyphButton';
import { Row } from './Layout';
import { Words } from './Words';

const BAND_PADDING = (BAND_HEIGHT - TOUCH_SIZE) / 2;

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingBottom: BAND_PADDING,
  },
  slot: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  title: { flex: 1 },
});

export function AccentGradient(props: ViewProps): ReactNode {
  return <LinearGradient {...props} colors={usePalette().band} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} />;
}

/** The gradient that reaches under the status bar, for a header with a layout of its own. */
export function Band({ children }: { children: ReactNode }): ReactNode {
  const paddingTop = useSafeAreaInsets().top + BAND_PADDING;
  return <AccentGradient style={[styles.band, { paddingTop }]}>{children}</AccentGradient>;
}

/** Only on a screen that lies on another: not on a tab, and not outside the navigator. */
function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  if (!navigation || state?.type !== 'stack' || state.routes[0]?.key === route?.key) return null;
  return <GlyphButton icon="arrow-left" ink="onFill" label={t('common.back')} onPress={navigation.goBack} />;
}

export function TopBand({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <Band>
      <View style={styles.slot}>
        <BackButton />
      </View>
      <Words role="heading" look="title" ink="onFill" centered numberOfLines={2} style={styles.title}>
        {title}
      </Words>
      <Row gap={0} style={styles.slot}>
        {actions}
      </Row>
    </Band>
  );
}
