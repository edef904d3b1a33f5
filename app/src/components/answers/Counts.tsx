import { ANSWER_GROUPS, type AnswerCounts } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../theme/usePalette';
import { FigureTile } from '../kit/FigureTile';
import { Glyph } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { GROUP_ICONS } from './statusLook';

export function CountTiles({ counts }: { counts: AnswerCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      {ANSWER_GROUPS.map((group) => (
        <FigureTile key={group} tone={group} label={t(`answers.group.${group}`)} figure={counts[group]} />
      ))}
    </Row>
  );
}

/** The four counts in one line; with `worded`, each with its word. */
export function CountLine({ counts, worded }: { counts: AnswerCounts; worded?: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row wrap gap={10} accessible role="img" aria-label={t('answers.counts', counts)} style={{ rowGap: 2 }}>
      {ANSWER_GROUPS.map((group) => (
        <Row key={group} gap={3}>
          <Glyph name={GROUP_ICONS[group]} size={14} color={palette[group].ink} />
          <Words look="tag" ink={group}>
            {worded ? `${counts[group]} ${t(`answers.group.${group}`)}` : counts[group]}
          </Words>
        </Row>
      ))}
    </Row>
  );
}
