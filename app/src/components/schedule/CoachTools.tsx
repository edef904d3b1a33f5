import type { EventDetail } from '@attendance/core/contract';
import { hasStarted, reminderRefusal } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { remindUnanswered, updateEvent } from '../../api/events';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useServerAction } from '../../hooks/useServerAction';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { shareText } from '../../platform/share';
import { useByClock, useToday } from '../../stores/clock';
import { showToast } from '../../stores/toasts';
import { usePalette } from '../../theme/usePalette';
import { ActionButton } from '../kit/ActionButton';
import { Glyph, type GlyphName } from '../kit/Glyph';
import { Column, Row } from '../kit/Layout';
import { Panel } from '../kit/Panel';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { answersText } from './answersText';

const styles = StyleSheet.create({
  panel: { padding: 12 },
  tools: { alignItems: 'flex-start' },
  tool: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 4 },
});

interface ToolProps {
  icon: GlyphName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

function Tool({ icon, label, disabled, onPress }: ToolProps): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.tool}>
      <Glyph name={icon} size={24} color={usePalette().accent.ink} />
      <Words look="tag" ink="accent" centered>
        {label}
      </Words>
    </Tappable>
  );
}

function RemindButton({ event, disabled }: { event: EventDetail; disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { timeZone, selfMemberId } = useTeam();
  const dates = useDateTexts();
  const today = useToday(timeZone);
  const { busy, run } = useServerAction();
  const possible = useByClock((now) => reminderRefusal(event, now) === null);
  const awaited = event.answers.some(({ status, memberId }) => status === null && memberId !== selfMemberId);
  if (!possible || !awaited) return null;

  const remind = async (): Promise<void> => {
    const { reminded } = await remindUnanswered(event.id);
    showToast({ text: t('coachTools.reminded', { count: reminded }) });
  };
  return (
    <Column gap={6}>
      <ActionButton
        small
        kind="outline"
        icon="bell-ring-outline"
        label={t('coachTools.remind')}
        busy={busy}
        disabled={disabled}
        onPress={() => run(remind)}
      />
      {event.reminderSentAt && (
        <Words look="caption" ink="muted" centered>
          {t('coachTools.lastReminder', { when: dates.nearMoment(event.reminderSentAt, timeZone, today) })}
        </Words>
      )}
    </Column>
  );
}

/** Draws nothing for someone who is not a coach. */
export function CoachTools({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const dates = useDateTexts();
  const blocked = useWriteBlock(team) !== null;
  const locking = useServerAction();
  const started = useByClock((now) => hasStarted(event, now));
  if (!team.isCoach) return null;

  const params = { teamId: team.id, eventId: event.id };
  return (
    <Panel role="group" aria-label={t('coachTools.title')} style={styles.panel}>
      <RemindButton event={event} disabled={blocked} />
      {started && !event.cancelled && (
        <ActionButton
          small
          icon="clipboard-check-outline"
          label={t('coachTools.tick')}
          onPress={() => navigation.navigate('Attendance', params)}
        />
      )}
      <Row gap={4} style={styles.tools}>
        <Tool
          icon={event.answersLocked ? 'lock-open-variant-outline' : 'lock-outline'}
          label={t(event.answersLocked ? 'coachTools.unlock' : 'coachTools.lock')}
          disabled={blocked || locking.busy}
          onPress={() => locking.run(() => updateEvent(event.id, { answersLocked: !event.answersLocked }))}
        />
        <Tool
          icon="pencil-outline"
          label={t('coachTools.edit')}
          onPress={() => navigation.navigate('EventEditor', params)}
        />
        <Tool
          icon="share-variant-outline"
          label={t('coachTools.share')}
          onPress={() => void shareText(answersText(event, team.timeZone, dates))}
        />
      </Row>
    </Panel>
  );
}
