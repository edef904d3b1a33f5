import type { AnswerGroup } from '@attendance/core/rules';
import type { GlyphName } from '../kit/Glyph';

export const GROUP_ICONS: Record<AnswerGroup, GlyphName> = {
  in: 'check-circle',
  unsure: 'help-circle',
  out: 'close-circle',
  none: 'circle-outline',
};

/** Stands in for Out's own icon where an absence gave the answer. */
export const ABSENCE_ICON: GlyphName = 'calendar-remove';
