import type { Stats } from '@attendance/core/contract';
import { dayIn } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Glyph } from '../kit/Glyph';
import { Column, Row } from '../kit/Layout';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { width: '20%', alignItems: 'center', gap: 2, paddingVertical: 4 },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** One person's last events, as a circle each. */
export function RecentEvents({ events }: { events: Stats['recent'][number]['events'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const dates = useDateTexts();
  const palette = usePalette();
  if (events.length === 0) return null;
  return (
    <Column gap={8}>
      <Words look="caption" ink="muted">
        {t('stats.recent')}
      </Words>
      <Row wrap gap={0} style={styles.grid}>
        {events.map(({ eventId, title, startsAt, present }) => {
          const day = dayIn(startsAt, team.timeZone);
          return (
            <Tappable
              key={eventId}
              aria-label={`${t(present ? 'stats.present' : 'stats.absent')}: ${title}, ${dates.day(day)}`}
              onPress={() => navigation.navigate('Event', { teamId: team.id, eventId })}
              style={styles.cell}
            >
              <View style={[styles.circle, { backgroundColor: palette[present ? 'in' : 'out'].fill }]}>
                <Glyph name={present ? 'check-bold' : 'close-thick'} color={palette.onFill} />
              </View>
              <Words look="caption" ink="muted" centered>
                {t('stats.shortDay', { day: Number(day.slice(8)), month: dates.month(day) })}
              </Words>
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}
