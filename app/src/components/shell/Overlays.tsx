import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeSheet, holdsEdits, type OpenSheet, useSheets } from '../../stores/sheets';
import { COLUMN_WIDTH, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { askToDiscard } from '../kit/ask';
import { GlyphButton } from '../kit/GlyphButton';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { ToastBar } from './ToastBar';

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  covered: { display: 'none' },
  head: {
    paddingLeft: 20,
    paddingRight: 8,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  title: { flex: 1 },
  content: { padding: 20, gap: 12 },
}));

async function dismiss(sheet: OpenSheet): Promise<void> {
  if (!holdsEdits(sheet) || (await askToDiscard())) closeSheet(sheet);
}

function Sheet({ sheet, covered }: { sheet: OpenSheet; covered: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 20;
  const close = (): void => closeSheet(sheet);
  return (
    <View style={[styles.sheet, covered && styles.covered]}>
      <Row style={styles.head}>
        <Words role="heading" look="title" style={styles.title}>
          {sheet.title}
        </Words>
        <GlyphButton icon="close" label={t('common.close')} onPress={() => dismiss(sheet)} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {sheet.render(close)}
      </ScrollView>
    </View>
  );
}

/** Sheets and the toast. A modal covers all else, so the toast moves into it while one is open. */
export function Overlays(): ReactNode {
  const styles = useStyles();
  const stack = useSheets((sheets) => sheets.stack);
  const top = stack.at(-1);
  if (!top) return <ToastBar />;
  const closeTop = (): void => void dismiss(top);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.title}
      onRequestClose={closeTop}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={closeTop}
          style={StyleSheet.absoluteFill}
        />
        {stack.map((sheet) => (
          <Sheet key={sheet.id} sheet={sheet} covered={sheet !== top} />
        ))}
        <ToastBar />
      </KeyboardAvoidingView>
    </Modal>
  );
}
