import { daysBetween, wallClock } from '@attendance/core/rules';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateTexts } from '../../hooks/useDateTexts';
import type { EventOutline } from '../../hooks/useEventOutline';
import { useTeam } from '../../hooks/useTeam';
import { asSentenceStart } from '../../i18n/dateTexts';
import { deviceTimeZone } from '../../platform/deviceLocale';
import { useToday } from '../../stores/clock';
import { DeadlineLine } from '../answers/DeadlineLine';
import { Avatar, GlyphDisc } from '../kit/Avatar';
import { InfoLine } from '../kit/InfoLine';
import { Column, Row } from '../kit/Layout';
import { Inset } from '../kit/Panel';
import { Words } from '../kit/Words';
import { EVENT_ICONS } from './eventIcons';
import { useEventTexts } from './useEventTexts';

export const eventStyles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
  side: { alignItems: 'center', alignSelf: 'flex-start' },
});

function Side({ name, logoUrl }: { name: string; logoUrl?: string | null }): ReactNode {
  return (
    <Column grow gap={4} style={eventStyles.side}>
      <Avatar name={name} url={logoUrl} size={44} />
      <Words look="tag" centered>
        {name}
      </Words>
    </Column>
  );
}

function Crests({ opponent, away }: { opponent: string; away: boolean }): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const us = <Side name={team.name} logoUrl={team.logoUrl} />;
  const them = <Side name={opponent} />;
  return (
    <Row>
      {away ? them : us}
      <Words look="heading" ink="accent">
        {t('schedule.versus')}
      </Words>
      {away ? us : them}
    </Row>
  );
}

/** What, when and where: the top of Home's next-event card and of the event's own screen. */
export const EventFacts = memo(function EventFacts({
  event,
  trailing,
}: {
  event: EventOutline;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const { timeZone } = useTeam();
  const today = useToday(timeZone);
  const texts = useEventTexts(event);
  const near = Math.abs(daysBetween(today, texts.firstDay)) <= 1;
  const day = near ? `${asSentenceStart(dates.nearDay(texts.firstDay, today))}, ${texts.days}` : texts.days;
  const kind = event.homeAway ? t(`schedule.${event.homeAway}`) : t(`schedule.types.${event.type}`);
  const elsewhere =
    wallClock(event.startsAt, deviceTimeZone()).time !== wallClock(event.startsAt, timeZone).time;

  return (
    <Column>
      <Row gap={12}>
        <GlyphDisc icon={EVENT_ICONS[event.type]} size={44} />
        <Column grow gap={0}>
          <Words look="title" style={event.cancelled && eventStyles.cancelled}>
            {event.title}
          </Words>
          {kind !== event.title && (
            <Words look="caption" ink="muted">
              {kind}
            </Words>
          )}
        </Column>
        {trailing}
      </Row>
      {event.opponent && <Crests opponent={event.opponent} away={event.homeAway === 'away'} />}
      <Inset gap={6}>
        <InfoLine icon="calendar" text={day} />
        <InfoLine icon="clock-outline" text={[texts.times, texts.meeting].filter(Boolean).join(' · ')} />
        {event.place !== '' && <InfoLine icon="map-marker-outline" text={event.place} />}
        <DeadlineLine event={event} />
        {elsewhere && (
          <InfoLine icon="information-outline" text={t('schedule.teamTime', { zone: timeZone })} />
        )}
      </Inset>
    </Column>
  );
});
