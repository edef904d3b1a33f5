import type { EventType } from '@attendance/core/rules';
import type { GlyphName } from '../kit/Glyph';

export const EVENT_ICONS: Record<EventType, GlyphName> = {
  training: 'whistle',
  match: 'scoreboard-outline',
  tournament: 'trophy-outline',
  other: 'calendar-star',
};
