import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import type { Participant } from '../eventPages/people';
import { Avatar } from '../kit/Avatar';
import { TickBox } from '../kit/CheckField';
import { ListRow } from '../kit/ListRow';
import { Tappable } from '../kit/Tappable';

const useStyles = themedStyles((palette) => ({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  ring: { padding: 2, borderRadius: RADIUS.round, backgroundColor: palette.card },
  present: { borderColor: palette.accent.ink, backgroundColor: palette.accent.wash },
}));

interface TickRowProps {
  person: Participant;
  present: boolean;
  onChange(present: boolean): void;
}

export function TickRow({ person, present, onChange }: TickRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const answer = t(`answers.group.${person.status ?? 'none'}`);
  return (
    <Tappable
      role="checkbox"
      aria-label={person.name}
      aria-checked={present}
      onPress={() => onChange(!present)}
      style={[styles.row, present && styles.present]}
    >
      <ListRow
        leading={
          <View style={styles.ring}>
            <Avatar name={person.name} url={person.photoUrl} size={36} />
          </View>
        }
        title={person.name}
        subline={person.isCoach ? `${t('common.coach')} · ${answer}` : answer}
        trailing={<TickBox ticked={present} />}
      />
    </Tappable>
  );
}
