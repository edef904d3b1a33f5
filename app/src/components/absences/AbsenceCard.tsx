import type { Absence } from '@attendance/core/contract';
import { absencePhase } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useServerAction } from '../../hooks/useServerAction';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { asSentenceStart } from '../../i18n/dateTexts';
import type { ScheduledPerson } from '../../queries/myPeople';
import { useToday } from '../../stores/clock';
import { GlyphDisc } from '../kit/Avatar';
import { GlyphButton } from '../kit/GlyphButton';
import { InfoLine } from '../kit/InfoLine';
import { Column, Row } from '../kit/Layout';
import { Inset, Panel } from '../kit/Panel';
import { Words } from '../kit/Words';
import { effectsOf } from './absenceEffects';
import { absenceText, KIND_ICONS, kindText, periodText } from './absenceTexts';
import { EffectLines } from './EffectLines';
import { endAbsence } from './endAbsence';
import { EndAbsenceButton } from './EndAbsenceButton';

interface AbsenceCardProps {
  person: ScheduledPerson;
  name: string;
  absence: Absence;
}

/** One of my people's absences, with the events that it covers. */
export function AbsenceCard({ person, name, absence }: AbsenceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { team } = person;
  const today = useToday(team.timeZone);
  const dates = useDateTexts();
  const text = absenceText(absence, dates, today);
  const blockedBy = useWriteBlock(team);
  const { busy, run } = useServerAction();
  const covered = effectsOf(person, { before: absence, after: absence });
  const named = (action: string): string => t('absences.actionName', { action, name, absence: text });
  const edit = (): void =>
    navigation.navigate('AbsenceEditor', {
      teamId: team.id,
      memberId: absence.memberId,
      absenceId: absence.id,
    });

  return (
    <Panel>
      <Row gap={0}>
        <Row grow gap={12}>
          <GlyphDisc icon={KIND_ICONS[absence.kind ?? 'other']} size={44} />
          <Column grow gap={0}>
            <Words look="name">{name}</Words>
            <Words look="detail" ink="muted">
              {kindText(absence.kind)}
            </Words>
          </Column>
        </Row>
        <GlyphButton icon="pencil-outline" label={named(t('common.edit'))} onPress={edit} />
        <GlyphButton
          icon="delete-outline"
          label={named(t('common.delete'))}
          disabled={busy || blockedBy !== null}
          onPress={() => run(() => endAbsence(person, absence, 'delete'))}
        />
      </Row>
      <InfoLine icon="calendar" text={asSentenceStart(periodText(absence, dates, today))} />
      {absence.note && <Words look="detail">{t('answers.quoted', { reason: absence.note })}</Words>}
      <Inset gap={4}>
        <Words look="label">{t('absences.covers', { count: covered.length })}</Words>
        {covered.length > 0 && <EffectLines effects={covered} timeZone={team.timeZone} />}
      </Inset>
      {absencePhase(absence, today) === 'current' && (
        <EndAbsenceButton
          how="back"
          person={person}
          absence={absence}
          accessibleName={named(t('absences.back'))}
        />
      )}
    </Panel>
  );
}
