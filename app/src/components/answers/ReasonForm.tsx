import { type AnswerStatus, LIMITS } from '@attendance/core/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFault } from '../../i18n/failures';
import { useSheetGuard } from '../../stores/sheets';
import { ActionButton } from '../kit/ActionButton';
import { Chip } from '../kit/Chips';
import { Field } from '../kit/Field';
import { Row } from '../kit/Layout';

const AWAY_REASONS = ['ill', 'injured', 'school', 'work', 'family'] as const;
const QUICK_REASONS = {
  in: ['late', 'leavingEarly', 'noRide'],
  unsure: AWAY_REASONS,
  out: AWAY_REASONS,
} as const;

interface ReasonFormProps {
  status: AnswerStatus;
  reason: string;
  onSave(reason: string | null): void;
}

export function ReasonForm({ status, reason, onSave }: ReasonFormProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(reason);
  useSheetGuard(typed !== reason);
  const tooLong = [...typed.trim()].length > LIMITS.reason;
  const save = (): void => {
    if (!tooLong) onSave(typed.trim() || null);
  };
  return (
    <>
      <Row wrap>
        {QUICK_REASONS[status].map((quick) => {
          const label = t(`answers.quick.${quick}`);
          // A quick choice saves at once, unless that would throw away something just typed.
          const choose = (): void => (typed === reason ? onSave(label) : setTyped(`${label} ${typed}`));
          return <Chip key={quick} label={label} onPress={choose} />;
        })}
      </Row>
      <Field
        label={t('answers.reason')}
        hint={t('answers.reasonPrivacy')}
        error={tooLong ? describeFault(`too_long:${LIMITS.reason}`) : null}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={save}
        enterKeyHint="done"
      />
      <ActionButton label={t('common.save')} disabled={tooLong} onPress={save} />
    </>
  );
}
