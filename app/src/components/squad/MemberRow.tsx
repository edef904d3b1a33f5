import type { Member, Team } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../kit/Avatar';
import { PanelRow } from '../kit/ListRow';
import { openMemberSheet } from './MemberSheet';
import { MemberTags } from './MemberTags';
import { namesOf } from './roster';

export function MemberRow({ team, member }: { team: Team; member: Member }): ReactNode {
  const { t } = useTranslation();
  const count = member.guardians.length;
  return (
    <PanelRow
      title={member.name}
      subline={count > 0 ? t('squad.parents', { count, names: namesOf(member.guardians) }) : null}
      leading={<Avatar name={member.name} url={member.photoUrl} size={44} />}
      tags={<MemberTags team={team} member={member} />}
      onPress={mayActFor(team, member.id) ? () => openMemberSheet(team.id, member) : undefined}
    />
  );
}
