import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../assets/mark.png';
import { Callout } from '../../components/kit/Callout';
import { Column } from '../../components/kit/Layout';
import { Panel } from '../../components/kit/Panel';
import { AccentGradient } from '../../components/kit/TopBand';
import { Words } from '../../components/kit/Words';
import { CodeStep } from '../../components/signin/CodeStep';
import { EmailStep } from '../../components/signin/EmailStep';
import type { AwaitedCode } from '../../components/signin/useSignInStep';
import { useOffline } from '../../stores/connection';
import { useAccount, useSession } from '../../stores/session';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 32, gap: 16, overflow: 'hidden' },
  circle: { position: 'absolute', left: '50%', borderRadius: RADIUS.round },
  wide: { width: 900, height: 900, marginLeft: -500, bottom: 44 },
  small: { width: 520, height: 520, marginLeft: -130, bottom: 70, opacity: 0.55 },
  cap: { alignItems: 'center' },
  mark: { width: 104, height: 104, borderRadius: 26, borderWidth: 4, borderColor: palette.page },
}));

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const offline = useOffline();
  const expired = useSession((session) => session.expired);
  const [email, setEmail] = useState(() => (expired && useAccount.getState().user?.email) || '');
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.cap, { paddingTop: top + 96 }]}>
          <AccentGradient style={[styles.circle, styles.wide]} />
          <AccentGradient style={[styles.circle, styles.small]} />
          <Image source={mark} aria-hidden style={styles.mark} />
        </View>
        <Column gap={4}>
          <Words role="heading" look="figure" centered>
            {t('common.appName')}
          </Words>
          <Words look="detail" ink="muted" centered>
            {t('signin.tagline')}
          </Words>
        </Column>
        {offline && <Callout tone="unsure" icon="cloud-off-outline" text={t('signin.offline')} />}
        {expired && <Callout text={t('refusals.signed_out')} />}
        <Panel gap={16}>
          {awaited ? (
            <CodeStep email={email.trim()} awaited={awaited} onAwait={setAwaited} />
          ) : (
            <EmailStep email={email} onChange={setEmail} onAwait={setAwaited} />
          )}
        </Panel>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
