import type { EventDetail, Member, Team } from '@attendance/core/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerWindow } from '../../hooks/useAnswerWindow';
import { useShownEvent } from '../../hooks/useShownEvent';
import { useTeam } from '../../hooks/useTeam';
import { nameOf } from '../../offline/queueAnswer';
import type { ShownAnswer } from '../../offline/shownAnswers';
import { useEventDetail } from '../../queries/events';
import { openSheet } from '../../stores/sheets';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { Avatar } from '../kit/Avatar';
import { Glyph } from '../kit/Glyph';
import { Column, Row } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { AnswerOrigin } from './AnswerOrigin';
import { PersonAnswer } from './PersonAnswer';

const useStyles = themedStyles((palette) => ({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
}));

function ChosenMember({
  team,
  stored,
  memberId,
}: {
  team: Team;
  stored: EventDetail;
  memberId: string;
}): ReactNode {
  const event = useShownEvent(stored);
  const { mayAnswer } = useAnswerWindow(team, event);
  const answer = event.answers.find((each) => each.memberId === memberId);
  return (
    answer && <PersonAnswer size="full" {...{ team, event, answer, mayAnswer }} eventName={event.title} />
  );
}

/** Reads the event itself, so that it stays current while the sheet is open. */
function AnswerSheet({
  team,
  eventId,
  memberId,
}: {
  team: Team;
  eventId: string;
  memberId: string;
}): ReactNode {
  const { data } = useEventDetail(team.id, eventId);
  return data && <ChosenMember team={team} stored={data} memberId={memberId} />;
}

interface MemberAnswerRowProps {
  eventId: string;
  answer: ShownAnswer;
  /** Missing for someone who has left the team. */
  member: Member | undefined;
}

/** A line of the four lists. A coach answers for the member from it. */
export const MemberAnswerRow = memo(function MemberAnswerRow({
  eventId,
  answer,
  member,
}: MemberAnswerRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outline } = usePalette();
  const team = useTeam();
  const name = nameOf(answer);
  const tappable = team.isCoach && member !== undefined;

  const content = (
    <Row gap={12} style={styles.row}>
      <Avatar name={name} url={member?.photoUrl} />
      <Column grow gap={0}>
        <Row wrap gap={6} style={{ rowGap: 0 }}>
          <Words look="name">{name}</Words>
          {member?.role === 'coach' && <Tag text={t('common.coach')} />}
          {answer.refused && <Tag tone="out" icon="alert-circle-outline" text={t('answers.refusedTitle')} />}
        </Row>
        {(answer.status || answer.pending) && <AnswerOrigin team={team} answer={answer} />}
      </Column>
      {tappable && <Glyph name="chevron-right" size={24} color={outline} />}
    </Row>
  );
  if (!tappable) return content;
  const title = t('answers.answerFor', { name });
  const open = (): void =>
    openSheet(title, () => <AnswerSheet team={team} eventId={eventId} memberId={answer.memberId} />);
  return (
    <Tappable accessibilityHint={title} onPress={open}>
      {content}
    </Tappable>
  );
});
