import type { EventDetail, TeamEvent } from '@attendance/core/contract';
import { ANSWER_GROUPS, type AnswerGroup, groupOf } from '@attendance/core/rules';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
} from 'react';
import { useTranslation } from 'react-i18next';
import { CountTiles } from '../../components/answers/Counts';
import { MemberAnswerRow } from '../../components/answers/MemberAnswerRow';
import { MyAnswers } from '../../components/answers/MyAnswers';
import { GROUP_ICONS } from '../../components/answers/statusLook';
import { Glyph } from '../../components/kit/Glyph';
import { Column } from '../../components/kit/Layout';
import { dataOf, NotLoaded } from '../../components/kit/Loaded';
import { ListPage, Page } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import { SectionTitle } from '../../components/kit/SectionTitle';
import { CoachTools } from '../../components/schedule/CoachTools';
import { EventFacts } from '../../components/schedule/EventFacts';
import { EventLinks } from '../../components/schedule/EventLinks';
import { useEventTexts } from '../../components/schedule/useEventTexts';
import { useEventOutline } from '../../hooks/useEventOutline';
import { useShownEvent } from '../../hooks/useShownEvent';
import { useTeam } from '../../hooks/useTeam';
import type { ScreenProps } from '../../navigation/routes';
import type { ShownAnswer, ShownEvent } from '../../offline/shownAnswers';
import { listedEvent, useEventDetail } from '../../queries/events';
import { useMembers } from '../../queries/members';
import { usePalette } from '../../theme/usePalette';

type Line = { group: AnswerGroup; count: number } | ShownAnswer;

const keyOf = (line: Line): string => ('group' in line ? line.group : line.memberId);

function inGroups(answers: ShownAnswer[]): Line[] {
  return ANSWER_GROUPS.flatMap((group) => {
    const members = answers.filter((answer) => groupOf(answer) === group);
    return [{ group, count: members.length }, ...members];
  });
}

function GroupTitle({ group, count }: { group: AnswerGroup; count: number }): ReactNode {
  const { t } = useTranslation();
  const icon = <Glyph name={GROUP_ICONS[group]} color={usePalette()[group].ink} />;
  return <SectionTitle leading={icon} title={t(`answers.group.${group}`)} count={count} />;
}

const Summary = memo(function Summary({ event }: { event: TeamEvent }): ReactNode {
  const { name } = useEventTexts(event);
  return (
    <>
      <Panel>
        <EventFacts event={useEventOutline(event)} />
        <MyAnswers size="full" event={event} eventName={name} />
      </Panel>
      <CountTiles event={event} />
    </>
  );
});

// Not a prop, so that what stands above the lists can change without redrawing them.
const DetailContext = createContext<EventDetail | null>(null);

function AboveLists({ event }: { event: EventDetail }): ReactNode {
  return (
    <Column>
      <Summary event={event} />
      {useTeam().isCoach && <CoachTools event={event} />}
      <EventLinks event={useEventOutline(event)} />
    </Column>
  );
}

const aboveLists = (
  <DetailContext.Consumer>{(event) => event && <AboveLists event={event} />}</DetailContext.Consumer>
);

const AnswerLists = memo(function AnswerLists({
  id,
  type,
  answers,
}: Pick<ShownEvent, 'id' | 'type' | 'answers'>): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const { data: members } = useMembers(team.id);
  const membersById = useMemo(() => new Map(members?.map((member) => [member.id, member])), [members]);
  const renderLine = useCallback(
    ({ item }: { item: Line }): ReactElement =>
      'group' in item ? (
        <GroupTitle {...item} />
      ) : (
        <MemberAnswerRow eventId={id} answer={item} member={membersById.get(item.memberId)} />
      ),
    [id, membersById],
  );
  return (
    <ListPage
      title={t(`schedule.types.${type}`)}
      list={{
        data: inGroups(answers),
        keyExtractor: keyOf,
        renderItem: renderLine,
        ListHeaderComponent: aboveLists,
        gap: 6,
        initialNumToRender: 12,
      }}
    />
  );
});

/** The lists follow a moment after the buttons and the counts, so a large team does not slow the tap. */
function LoadedEvent({ event }: { event: EventDetail }): ReactNode {
  const answers = useDeferredValue(useShownEvent(event).answers);
  return (
    <DetailContext value={event}>
      <AnswerLists id={event.id} type={event.type} answers={answers} />
    </DetailContext>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const { teamId, eventId } = route.params;
  const query = useEventDetail(teamId, eventId);
  const detail = dataOf(query);
  if (detail) return <LoadedEvent event={detail} />;

  // Home's list holds enough to answer, so that never waits for the network.
  const listed = dataOf({ ...query, data: listedEvent(teamId, eventId) });
  return (
    <Page title={listed ? t(`schedule.types.${listed.type}`) : t('schedule.event')}>
      {listed && <Summary event={listed} />}
      <NotLoaded query={query} />
    </Page>
  );
}
