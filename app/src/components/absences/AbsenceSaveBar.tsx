import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '../../forms/SaveBar';
import type { CheckedForm } from '../../forms/useCheckedForm';
import { useDateTexts } from '../../hooks/useDateTexts';
import { ABSENCE_ICON } from '../answers/statusLook';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';
import { InfoLine } from '../kit/InfoLine';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import type { AbsenceValues } from './absenceForm';
import type { Preview } from './AbsencePreview';
import { eventText } from './EffectLines';

const NAMED_ANSWERS = 2;

interface AbsenceSaveBarProps {
  form: CheckedForm<AbsenceValues>;
  preview: Preview;
  blockedBy: string | null;
}

/** Where an In or Unsure would stand, saving is the answer to "Set these to Out too?": no default, no extra tap. */
export function AbsenceSaveBar({ form, preview, blockedBy }: AbsenceSaveBarProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const standing = preview.people.flatMap(({ person, replaced }) =>
    replaced.map((effect) => ({ ...person, ...effect })),
  );
  const save = (replaceAnswers: boolean): void => {
    form.change({ replaceAnswers });
    form.submit();
  };
  if (standing.length === 0 || blockedBy) {
    // Saving waits for the preview, or it could skip the question.
    const saving = form.saving || (preview.state === 'loading' && !blockedBy);
    const count = preview.people
      .flatMap(({ effects }) => effects)
      .filter(({ effect }) => effect === 'becomesOut').length;
    return (
      <>
        {count > 0 && (
          <InfoLine icon={ABSENCE_ICON} ink="out" text={t('absences.effects.becomesOut', { count })} />
        )}
        <SaveBar form={{ ...form, saving, submit: () => save(false) }} blockedBy={blockedBy} />
      </>
    );
  }

  const lines = standing.slice(0, NAMED_ANSWERS).map(({ member, team, event }) => {
    const status = t(`answers.group.${event.explicit?.status ?? 'none'}`);
    return `${t('answers.tapped', { name: member.name, status })} · ${eventText(event, team.timeZone, dates)}`;
  });
  if (standing.length > NAMED_ANSWERS)
    lines.push(t('absences.andMore', { count: standing.length - NAMED_ANSWERS }));
  const places = new Set(standing.flatMap(({ givesUp }) => givesUp ?? []));

  return (
    <>
      {form.failure && <Callout tone="out" text={form.failure} />}
      <Column gap={2}>
        <Words look="heading">{t('absences.replace')}</Words>
        <Words look="caption" ink="muted">
          {lines.join('\n')}
        </Words>
        {[...places].map((place) => (
          <InfoLine
            key={place}
            small
            icon="car"
            ink="unsure"
            text={t('absences.ifYes', { effect: t(`absences.givesUp.${place}`) })}
          />
        ))}
      </Column>
      <Row>
        {[false, true].map((replace) => (
          <Column grow key={String(replace)}>
            <ActionButton
              small
              kind={replace ? 'filled' : 'outline'}
              label={t(replace ? 'absences.replaceYes' : 'absences.replaceNo')}
              disabled={form.saving || preview.state === 'loading'}
              busy={form.saving && form.values.replaceAnswers === replace}
              onPress={() => save(replace)}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
