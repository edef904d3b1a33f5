import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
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
  title: { flex: 1, minWidth: 0 },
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

/** Its children are the glyph buttons at the right. */
export function TopBand({ title, children }: { title: string; children: ReactNode }): ReactNode {
  // As wide on both sides, so that the title is centred.
  const slot = { width: Math.max(1, Children.toArray(children).length) * TOUCH_SIZE, height: TOUCH_SIZE };
  return (
    <Band>
      <Row style={slot}>
        <BackButton />
      </Row>
      <Words
        role="heading"
        look="title"
        ink="onFill"
        centered
        numberOfLines={2}
        // As in the platforms' own title bars: there is no room to grow between the buttons.
        allowFontScaling={false}
        style={styles.title}
      >
        {title}
      </Words>
      <Row gap={0} style={slot}>
        {children}
      </Row>
    </Band>
  );
}
