import { inviteLink } from '@attendance/core/rules';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { serverUrl } from '../../platform/serverUrl';
import { shareText } from '../../platform/share';
import { showToast } from '../../stores/toasts';
import { RADIUS } from '../../theme/metrics';
import { ActionButton } from '../kit/ActionButton';
import { Inset } from '../kit/Panel';
import { Words } from '../kit/Words';

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', borderRadius: RADIUS.inset, overflow: 'hidden' },
});

interface InviteCardProps {
  teamName: string;
  code: string;
  explanation: string;
  blockedBy?: string | null;
}

export function InviteCard({ teamName, code, explanation, blockedBy }: InviteCardProps): ReactNode {
  const { t } = useTranslation();
  const link = inviteLink(serverUrl, code);
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(link);
    showToast({ text: t(copied ? 'invite.copied' : 'invite.notCopied'), failed: !copied });
  };
  return (
    <>
      <Words look="detail" ink="muted" centered>
        {explanation}
      </Words>
      {/* Black on white in dark mode too, with the margin that scanners need. */}
      <View accessible role="img" aria-label={t('invite.qr')} style={styles.qr}>
        <QRCode value={link} size={224} quietZone={28} />
      </View>
      <Inset>
        <Words look="detail" centered selectable>
          {link}
        </Words>
      </Inset>
      <ActionButton
        icon="share-variant-outline"
        label={t('invite.share')}
        disabled={Boolean(blockedBy)}
        onPress={() => shareText(t('invite.message', { team: teamName, link }))}
      />
      <ActionButton
        kind="outline"
        icon="content-copy"
        label={t('invite.copy')}
        blockedBy={blockedBy}
        onPress={copy}
      />
    </>
  );
}
