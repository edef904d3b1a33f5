import { ANSWER_STATUSES, type AnswerStatus } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionFill } from '../../platform/SelectionFill';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { Glyph } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { ABSENCE_ICON, GROUP_ICONS } from './statusLook';

const useStyles = themedStyles((palette) => ({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 1,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  large: { flex: 1, minHeight: 56 },
  compact: { flex: 1 },
  compactRow: { flex: 1 },
  // A closed answer must stay as readable as an open one.
  chosen: { opacity: 1 },
  automatic: {
    borderStyle: 'dashed',
    borderWidth: 2,
    paddingHorizontal: 0,
    paddingVertical: 2,
    backgroundColor: palette.out.wash,
  },
}));

interface AnswerButtonsProps {
  /** Whose answer, and to what, for a screen reader. */
  name: string;
  eventName: string;
  status: AnswerStatus | null;
  /** An absence gave the Out: it is drawn dashed, not filled. */
  automatic: boolean;
  disabled: boolean;
  compact?: boolean;
  onTap(status: AnswerStatus): void;
}

export function AnswerButtons(props: AnswerButtonsProps): ReactNode {
  const { name, eventName: event, automatic, disabled, compact, onTap } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row
      gap={compact ? 6 : 8}
      role="radiogroup"
      aria-label={`${name}, ${event}`}
      style={compact && styles.compactRow}
    >
      {ANSWER_STATUSES.map((status) => {
        const chosen = status === props.status;
        const filled = chosen && !automatic;
        const label = t(`answers.group.${status}`);
        const { fill, ink } = palette[status];
        return (
          <Tappable
            key={status}
            role="radio"
            aria-label={t('answers.buttonName', { status: label, name, event })}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onTap(status)}
            style={[
              styles.button,
              compact ? styles.compact : styles.large,
              chosen && [styles.chosen, { borderColor: ink }],
              chosen && automatic && styles.automatic,
            ]}
          >
            <SelectionFill selected={filled} color={fill} />
            <Glyph
              name={chosen && automatic ? ABSENCE_ICON : GROUP_ICONS[status]}
              size={compact ? 18 : 22}
              color={filled ? palette.onFill : ink}
            />
            <Words
              look={compact ? 'tag' : 'label'}
              ink={filled ? 'onFill' : 'text'}
              centered
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Words>
          </Tappable>
        );
      })}
    </Row>
  );
}
