import type { TeamEvent } from '@attendance/core/contract';
import { weekdayOf } from '@attendance/core/rules';
import { memo, type ReactNode } from 'react';
import { useDateTexts } from '../../hooks/useDateTexts';
import { type EventOutline, useEventOutline } from '../../hooks/useEventOutline';
import { navigator } from '../../navigation/navigator';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { AllInButton } from '../answers/AllInButton';
import { CountLine } from '../answers/Counts';
import { DeadlineLine } from '../answers/DeadlineLine';
import { MyAnswers } from '../answers/MyAnswers';
import { Glyph } from '../kit/Glyph';
import { Column, Row } from '../kit/Layout';
import { Panel } from '../kit/Panel';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { EventFacts, eventStyles } from './EventFacts';
import { useEventTexts } from './useEventTexts';

const useStyles = themedStyles((palette) => ({
  row: { padding: 12 },
  head: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  date: {
    alignItems: 'center',
    minWidth: 48,
    paddingVertical: 4,
    borderRadius: RADIUS.inset,
    backgroundColor: palette.inset,
  },
  matchDate: { backgroundColor: palette.accent.wash },
  foot: { justifyContent: 'space-between', rowGap: 2 },
}));

const openEvent = ({ teamId, id }: EventOutline): void =>
  navigator.navigate('Event', { teamId, eventId: id });

const CardHead = memo(function CardHead({ event }: { event: EventOutline }): ReactNode {
  const chevron = <Glyph name="chevron-right" size={24} color={usePalette().outline} />;
  return (
    <Tappable onPress={() => openEvent(event)}>
      <EventFacts event={event} trailing={chevron} />
    </Tappable>
  );
});

export const NextEventCard = memo(function NextEventCard({ event }: { event: TeamEvent }): ReactNode {
  const { name } = useEventTexts(event);
  return (
    <Panel>
      <CardHead event={useEventOutline(event)} />
      <MyAnswers size="card" event={event} eventName={name} />
      <CountLine worded event={event} />
    </Panel>
  );
});

const RowHead = memo(function RowHead({ event }: { event: EventOutline }): ReactNode {
  const styles = useStyles();
  const dates = useDateTexts();
  const { firstDay, oneDay, year, days, times, fixture, name } = useEventTexts(event);
  const ink = event.type === 'training' ? 'text' : 'accent';
  const when = oneDay ? [year, times] : [days];
  return (
    <Tappable
      aria-label={[name, times, fixture].filter(Boolean).join(', ')}
      onPress={() => openEvent(event)}
      style={styles.head}
    >
      <Column gap={0} style={[styles.date, ink === 'accent' && styles.matchDate]}>
        <Words look="caption" ink={ink}>
          {dates.weekday(weekdayOf(firstDay), 'short')}
        </Words>
        <Words look="heading" ink={ink}>
          {Number(firstDay.slice(8))}
        </Words>
        <Words look="caption" ink={ink}>
          {dates.month(firstDay)}
        </Words>
      </Column>
      <Column grow gap={0}>
        <Words look="name" numberOfLines={2} style={event.cancelled && eventStyles.cancelled}>
          {event.title}
        </Words>
        {fixture !== '' && <Words look="caption">{fixture}</Words>}
        <Words look="caption" ink="muted" numberOfLines={2}>
          {[...when, event.place].filter(Boolean).join(' · ')}
        </Words>
      </Column>
    </Tappable>
  );
});

/** An event in a list, answered from the row itself. A tap redraws this row and no other. */
export const EventRow = memo(function EventRow({ event }: { event: TeamEvent }): ReactNode {
  const styles = useStyles();
  const outline = useEventOutline(event);
  const { name } = useEventTexts(event);
  return (
    <Panel gap={8} style={styles.row}>
      <Row>
        <RowHead event={outline} />
        {!event.cancelled && event.answers.length > 1 && <AllInButton event={event} eventName={name} />}
      </Row>
      {!event.cancelled && <MyAnswers size="row" event={event} eventName={name} />}
      <Row wrap style={styles.foot}>
        <DeadlineLine small event={outline} />
        {!event.cancelled && <CountLine event={event} />}
      </Row>
    </Panel>
  );
});
