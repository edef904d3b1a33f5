import type { Member, Stats } from '@attendance/core/contract';
import { dayIn } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Avatar } from '../kit/Avatar';
import { Column } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Words } from '../kit/Words';
import { percentText } from './percentText';

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden', backgroundColor: palette.hairline },
  bar: { height: '100%', borderRadius: RADIUS.round, backgroundColor: palette.accent.ink },
  rate: { flexShrink: 0 },
}));

interface RateRowProps {
  title: string;
  subline: string;
  rate: number | null;
  leading?: ReactNode;
  onPress?(): void;
}

/** A rate as a figure and as a bar. */
function RateRow({ rate, ...row }: RateRowProps): ReactNode {
  const styles = useStyles();
  const figure = (
    <Words look="heading" ink={rate === null ? 'muted' : 'text'} style={styles.rate}>
      {percentText(rate)}
    </Words>
  );
  return (
    <Column gap={8}>
      <ListRow {...row} trailing={figure} />
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${(rate ?? 0) * 100}%` }]} />
      </View>
    </Column>
  );
}

export type MemberTally = Stats['members'][number];
export type EventTally = Stats['events'][number];

export function MemberRate({ tally, member }: { tally: MemberTally; member: Member | undefined }): ReactNode {
  const { t } = useTranslation();
  const { name, present, ticked, rate } = tally;
  const events = t('stats.ofEvents', { present, count: ticked });
  return (
    <RateRow
      title={name}
      subline={member?.role === 'coach' ? `${t('common.coach')} · ${events}` : events}
      leading={<Avatar name={name} url={member?.photoUrl} />}
      rate={rate}
    />
  );
}

export function EventRate({ tally }: { tally: EventTally }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const { eventId, title, startsAt, present, ticked, rate } = tally;
  const day = useDateTexts().day(dayIn(startsAt, team.timeZone));
  return (
    <RateRow
      title={title}
      subline={`${day} · ${t('stats.ofPlayers', { present, ticked })}`}
      rate={rate}
      onPress={() => navigation.navigate('Event', { teamId: team.id, eventId })}
    />
  );
}
