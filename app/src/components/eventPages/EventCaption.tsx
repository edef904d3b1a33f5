import type { TeamEvent } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';
import { asSentenceStart } from '../../i18n/dateTexts';
import { useToday } from '../../stores/clock';
import { GlyphDisc } from '../kit/Avatar';
import { ListRow } from '../kit/ListRow';
import { Tag } from '../kit/Tag';
import { EVENT_ICONS } from '../schedule/eventIcons';
import { useEventTexts } from '../schedule/useEventTexts';

/** Says which event a page is about. */
export function EventCaption({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useTeam();
  const start = useDateTexts().nearMoment(event.startsAt, timeZone, useToday(timeZone));
  const { fixture } = useEventTexts(event);
  return (
    <ListRow
      leading={<GlyphDisc icon={EVENT_ICONS[event.type]} size={40} />}
      title={event.title}
      subline={[asSentenceStart(start), fixture].filter(Boolean).join(' · ')}
      tags={event.cancelled && <Tag tone="out" icon="cancel" text={t('answers.closed.event_cancelled')} />}
    />
  );
}
