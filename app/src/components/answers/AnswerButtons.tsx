import { ANSWER_STATUSES, type AnswerStatus } from '@attendance/core/rules';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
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

interface AnswerButtonProps extends Pick<
  AnswerButtonsProps,
  'name' | 'eventName' | 'disabled' | 'compact' | 'onTap'
> {
  status: AnswerStatus;
  look: 'idle' | 'filled' | 'automatic';
}

const AnswerButton = memo(function AnswerButton(props: AnswerButtonProps): ReactNode {
  const { status, look, name, eventName: event, disabled, compact, onTap } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const filled = look === 'filled';
  // An answer that was there when the row appeared does not animate.
  const [wasEmpty, setWasEmpty] = useState(!filled);
  if (!filled && !wasEmpty) setWasEmpty(true);
  const label = t(`answers.group.${status}`);
  const { fill, ink } = palette[status];
  return (
    <Tappable
      role="radio"
      aria-label={t('answers.buttonName', { status: label, name, event })}
      aria-checked={look !== 'idle'}
      disabled={disabled}
      onPress={() => onTap(status)}
      style={[
        styles.button,
        compact ? styles.compact : styles.large,
        look !== 'idle' && [styles.chosen, { borderColor: ink }],
        look === 'automatic' && styles.automatic,
      ]}
    >
      {filled && <SelectionFill color={fill} animated={wasEmpty} />}
      <Glyph
        name={look === 'automatic' ? ABSENCE_ICON : GROUP_ICONS[status]}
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
});

export function AnswerButtons({
  status: chosen,
  automatic,
  onTap,
  ...shared
}: AnswerButtonsProps): ReactNode {
  const styles = useStyles();
  // One identity for good, so that a tap redraws only the buttons that change.
  const tap = useLatestCallback(onTap);
  const chosenLook = automatic ? 'automatic' : 'filled';
  return (
    <Row
      gap={shared.compact ? 6 : 8}
      role="radiogroup"
      aria-label={`${shared.name}, ${shared.eventName}`}
      style={shared.compact && styles.compactRow}
    >
      {ANSWER_STATUSES.map((status) => (
        <AnswerButton
          key={status}
          {...shared}
          status={status}
          look={status === chosen ? chosenLook : 'idle'}
          onTap={tap}
        />
      ))}
    </Row>
  );
}
