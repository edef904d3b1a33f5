import type { EventDetail } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTeam } from '../../hooks/useTeam';
import { useEventDetail } from '../../queries/events';
import { useMembers } from '../../queries/members';
import { dataOf, type Loadable, NotLoaded } from '../kit/Loaded';
import { Page } from '../kit/Page';
import { type Participants, participantsOf } from './people';

export interface EventPartData<T> {
  event: EventDetail;
  people: Participants;
  part: T;
}

interface EventPartProps<T> {
  title: string;
  eventId: string;
  query: Loadable<T>;
  /** Draws the whole page. */
  children(data: EventPartData<T>): ReactNode;
}

/** For a page about one part of an event, such as its duties: waits for that part, the event and its people. */
export function EventPart<T>({ title, eventId, query, children }: EventPartProps<T>): ReactNode {
  const team = useTeam();
  const detail = useEventDetail(team.id, eventId);
  const roster = useMembers(team.id);
  const [event, members, part] = [dataOf(detail), dataOf(roster), dataOf(query)];
  if (event && members && part) return children({ event, people: participantsOf(event, members), part });

  const queries: Loadable<unknown>[] = [detail, roster, query];
  const error = queries.find((each) => dataOf(each) === undefined && each.error)?.error ?? null;
  return (
    <Page title={title}>
      <NotLoaded query={{ data: undefined, error, refetch: () => queries.map((each) => each.refetch()) }} />
    </Page>
  );
}
