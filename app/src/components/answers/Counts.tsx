import type { TeamEvent } from '@attendance/core/contract';
import { ANSWER_GROUPS, type AnswerGroup } from '@attendance/core/rules';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShownEvent } from '../../hooks/useShownEvent';
import { usePalette } from '../../theme/usePalette';
import { FigureTile } from '../kit/FigureTile';
import { Glyph } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { GROUP_ICONS } from './statusLook';

interface CountProps {
  group: AnswerGroup;
  count: number;
  worded?: boolean;
}

const styles = StyleSheet.create({ line: { rowGap: 2 } });

const CountTile = memo(function CountTile({ group, count }: CountProps): ReactNode {
  const { t } = useTranslation();
  return <FigureTile tone={group} label={t(`answers.group.${group}`)} figure={count} />;
});

export function CountTiles({ event }: { event: TeamEvent }): ReactNode {
  const { counts } = useShownEvent(event);
  return (
    <Row gap={6}>
      {ANSWER_GROUPS.map((group) => (
        <CountTile key={group} group={group} count={counts[group]} />
      ))}
    </Row>
  );
}

const Count = memo(function Count({ group, count, worded }: CountProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={3}>
      <Glyph name={GROUP_ICONS[group]} size={14} color={usePalette()[group].ink} />
      <Words look="tag" ink={group}>
        {worded ? `${count} ${t(`answers.group.${group}`)}` : count}
      </Words>
    </Row>
  );
});

/** The four counts in one line; with `worded`, each with its word. */
export function CountLine({ event, worded }: { event: TeamEvent; worded?: boolean }): ReactNode {
  const { counts } = useShownEvent(event);
  const { t } = useTranslation();
  return (
    <Row wrap gap={10} accessible role="img" aria-label={t('answers.counts', counts)} style={styles.line}>
      {ANSWER_GROUPS.map((group) => (
        <Count key={group} group={group} count={counts[group]} worded={worded} />
      ))}
    </Row>
  );
}
