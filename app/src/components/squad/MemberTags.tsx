import type { Member, Team } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../kit/Tag';
import { reachOf } from './roster';

export function MemberTags({ team, member }: { team: Team; member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {member.role === 'coach' && <Tag icon="whistle" text={t('common.coach')} />}
      {member.mine && (
        <Tag tone="none" text={t(member.id === team.selfMemberId ? 'squad.you' : 'squad.yourChild')} />
      )}
      {reachOf(member) === 'notReached' && <Tag tone="unsure" text={t('squad.notReached')} />}
    </>
  );
}
