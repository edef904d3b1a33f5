import type { Absence, Member } from '@attendance/core/contract';
import { absenceCovers, type Day, mayActFor } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';
import { useTeamAbsences } from '../../queries/absences';
import { useToday } from '../../stores/clock';
import { Avatar } from '../kit/Avatar';
import { ListRow } from '../kit/ListRow';
import { Loaded } from '../kit/Loaded';
import { Panel } from '../kit/Panel';
import { Words } from '../kit/Words';
import { absenceText } from './absenceTexts';

export interface Away {
  absence: Absence;
  member: Member;
}

export const isAwayOn = ({ absence }: Away, day: Day): boolean =>
  absenceCovers(absence, { from: day, to: day });

export function withMembers(absences: Absence[], members: Member[]): Away[] {
  const byId = new Map(members.map((member) => [member.id, member]));
  return absences.flatMap((absence) => {
    const member = byId.get(absence.memberId);
    return member ? [{ absence, member }] : [];
  });
}

/** Opens the absence for those who may act for the member. */
export function AwayRow({ absence, member }: Away): ReactNode {
  const navigation = useNavigation();
  const team = useTeam();
  const text = absenceText(absence, useDateTexts(), useToday(team.timeZone));
  const edit = (): void =>
    navigation.navigate('AbsenceEditor', { teamId: team.id, memberId: member.id, absenceId: absence.id });
  return (
    <ListRow
      leading={<Avatar name={member.name} url={member.photoUrl} />}
      title={member.name}
      subline={[text, absence.note].filter(Boolean).join(' · ')}
      onPress={mayActFor(team, member.id) ? edit : undefined}
    />
  );
}

export function AwayToday({ members }: { members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const today = useToday(team.timeZone);
  return (
    <Loaded query={useTeamAbsences(team)}>
      {(absences) => {
        const away = withMembers(absences, members).filter((each) => isAwayOn(each, today));
        return (
          <Panel>
            <Words role="heading" look="heading">
              {t('absences.awayToday')}
            </Words>
            {away.map((each) => (
              <AwayRow key={each.absence.id} {...each} />
            ))}
            {away.length === 0 && (
              <Words look="detail" ink="muted">
                {t('absences.nobodyAway')}
              </Words>
            )}
          </Panel>
        );
      }}
    </Loaded>
  );
}
