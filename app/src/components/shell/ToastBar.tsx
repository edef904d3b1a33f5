import { memo, type ReactNode, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { expireToast, hideToast, takeToastAction, type Toast, useToasts } from '../../stores/toasts';
import { BAND_HEIGHT, COLUMN_WIDTH, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { GlyphButton } from '../kit/GlyphButton';
import { Row } from '../kit/Layout';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

// A toast covers controls, so one that only confirms goes sooner.
const SHOWN_MS = { confirmation: 3000, other: 6000 };

const useStyles = themedStyles((palette) => ({
  lane: { position: 'absolute', left: 8, right: 8, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 16,
    paddingLeft: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    backgroundColor: palette.toast,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
  failed: { backgroundColor: palette.out.fill },
  text: { flexGrow: 1, flexBasis: 96, paddingVertical: 4 },
  action: { justifyContent: 'center', paddingHorizontal: 8 },
  actionText: { textDecorationLine: 'underline' },
}));

const ToastBody = memo(function ToastBody({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={0} style={[styles.toast, toast.failed && styles.failed]}>
      <Row grow wrap gap={0}>
        <Words look="detail" ink="onFill" style={styles.text}>
          {toast.text}
        </Words>
        <Row gap={0}>
          {toast.actions?.map(({ label }) => (
            <Tappable key={label} style={styles.action} onPress={() => takeToastAction(label)}>
              <Words look="label" ink="onFill" style={styles.actionText}>
                {label}
              </Words>
            </Tappable>
          ))}
        </Row>
      </Row>
      <GlyphButton icon="close" ink="onFill" label={t('common.dismiss')} onPress={hideToast} />
    </Row>
  );
});

export function ToastBar(): ReactNode {
  const styles = useStyles();
  // Below the top band, whose back button must stay within reach.
  const top = useSafeAreaInsets().top + BAND_HEIGHT + 6;
  // A frame later, so that the button that was tapped is drawn first.
  const toast = useDeferredValue(useToasts((toasts) => toasts.toast));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => expireToast(toast),
      toast.actions || toast.failed ? SHOWN_MS.other : SHOWN_MS.confirmation,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.lane, { top }]}>
      {toast && <ToastBody toast={toast} />}
    </View>
  );
}
