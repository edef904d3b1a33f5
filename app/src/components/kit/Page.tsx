import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { OfflineBanner } from './OfflineBanner';
import { refreshButton } from './RefreshButton';
import { TopBand } from './TopBand';

const MARGIN = 16;

export interface PageProps {
  title: string;
  /** A glyph button at the right of the top band. */
  action?: ReactNode;
  /** Replaces the top band. */
  header?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floating?: ReactNode;
  /** For forms, which show nothing that could be fetched again. */
  noRefresh?: boolean;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  content: { padding: MARGIN, gap: 12, flexGrow: 1 },
  footer: {
    padding: 12,
    gap: 8,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));

/** The home bar's height, unless a tab bar already keeps clear of it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

function Frame({ page, children }: { page: PageProps; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset();
  const { title, action, noRefresh, header, footer, floating } = page;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header ?? (
        <TopBand title={title}>
          {!noRefresh && refreshButton}
          {action}
        </TopBand>
      )}
      <OfflineBanner />
      <View style={[styles.body, floating && !footer ? { marginBottom: bottom } : null]}>
        {children}
        {floating}
      </View>
      {footer ? <View style={[styles.footer, { paddingBottom: bottom + 12 }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

function useScrolling({ footer, floating, noRefresh }: PageProps): ScrollViewProps {
  const bottom = useBottomInset();
  const refreshControl = usePullToRefresh();
  const clearance = floating ? CONTROL_HEIGHT + MARGIN : footer ? 0 : bottom;
  return {
    // So that a keyboard can scroll a page that holds no control.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: noRefresh ? undefined : refreshControl,
    contentContainerStyle: [useStyles().content, { paddingBottom: MARGIN + clearance }],
  };
}

export function Page({ children, ...page }: PageProps & { children: ReactNode }): ReactNode {
  return (
    <Frame page={page}>
      <ScrollView {...useScrolling(page)}>{children}</ScrollView>
    </Frame>
  );
}

interface ListPageProps<T> extends PageProps {
  /** `gap` is the space between rows. */
  list: FlatListProps<T> & { gap?: number };
}

/** A page whose rows are drawn only while they are near the screen. */
export function ListPage<T>({ list: { gap = 12, ...list }, ...page }: ListPageProps<T>): ReactNode {
  const scrolling = useScrolling(page);
  return (
    <Frame page={page}>
      <FlatList
        windowSize={5}
        {...scrolling}
        contentContainerStyle={[scrolling.contentContainerStyle, { gap }]}
        {...list}
      />
    </Frame>
  );
}
