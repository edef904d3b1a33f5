import type { Member, Team } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useServerAction } from '../../hooks/useServerAction';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { useMembers } from '../../queries/members';
import { useTeams } from '../../queries/teams';
import { useToday } from '../../stores/clock';
import { openSheet } from '../../stores/sheets';
import { ActionButton, type ActionButtonProps } from '../kit/ActionButton';
import { Avatar } from '../kit/Avatar';
import { Callout } from '../kit/Callout';
import { GlyphButton } from '../kit/GlyphButton';
import { InfoLine } from '../kit/InfoLine';
import { Column, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { dataOf } from '../kit/Loaded';
import { Inset } from '../kit/Panel';
import { Words } from '../kit/Words';
import {
  changePhoto,
  leaveTeam,
  removeFromTeam,
  showPersonalInvite,
  switchRole,
  unlink,
} from './memberActions';
import { MemberTags } from './MemberTags';
import { personalInviteFor } from './roster';

interface MemberProps {
  team: Team;
  member: Member;
}

function Action({
  action,
  ...button
}: Omit<ActionButtonProps, 'onPress'> & { action(): Promise<void> }): ReactNode {
  const { busy, run } = useServerAction();
  return <ActionButton kind="grey" {...button} busy={busy} onPress={() => run(action)} />;
}

function Parents({ team, member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  const blocked = useWriteBlock(team) !== null;
  if (member.guardians.length === 0) return null;
  return (
    <Inset>
      <Words look="label" ink="muted">
        {t('squad.parentsTitle')}
      </Words>
      {member.guardians.map((parent) => (
        <ListRow
          key={parent.userId}
          title={parent.name}
          trailing={
            team.isCoach && (
              <GlyphButton
                icon="link-variant-off"
                ink="out"
                label={t('squad.unlinkName', { parent: parent.name })}
                disabled={blocked || busy}
                onPress={() => run(() => unlink(member, parent))}
              />
            )
          }
        />
      ))}
    </Inset>
  );
}

function Actions({ team, member }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const inviteKind = personalInviteFor(member, useToday(team.timeZone));
  const blockedBy = useWriteBlock(team);
  const blocked = blockedBy !== null;
  // A lapsed team still lets people leave, and name another coach.
  const offline = useWriteBlock() !== null;
  const isCoach = member.role === 'coach';
  return (
    <>
      {blockedBy && <Callout tone="unsure" text={blockedBy} />}
      {inviteKind && (
        <Action
          kind="filled"
          icon="account-plus-outline"
          label={t(`invite.personalAction.${inviteKind}`)}
          disabled={blocked}
          action={() => showPersonalInvite(team, member, inviteKind, dates)}
        />
      )}
      {!member.hasAccount && (
        <Action
          icon="camera-outline"
          label={t('profile.choosePicture.photo')}
          disabled={blocked}
          action={() => changePhoto(member)}
        />
      )}
      {team.isCoach && member.hasAccount && (
        <Action
          icon="whistle"
          label={t(isCoach ? 'squad.makePlayer' : 'squad.makeCoach')}
          disabled={isCoach ? blocked : offline}
          action={() => switchRole(member)}
        />
      )}
      {member.mine ? (
        <Action
          kind="dangerOutline"
          icon="exit-run"
          label={t('squad.leave')}
          disabled={offline}
          action={() => leaveTeam(team, [member])}
        />
      ) : (
        <Action
          kind="dangerOutline"
          icon="account-remove-outline"
          label={t('squad.remove')}
          disabled={blocked}
          action={() => removeFromTeam(team, member)}
        />
      )}
    </>
  );
}

/** Follows the squad while it is open, and closes when the member or the right to act for them goes. */
function MemberSheet({
  teamId,
  memberId,
  close,
}: {
  teamId: string;
  memberId: string;
  close(): void;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const team = useTeams().data?.find(({ id }) => id === teamId);
  const member = dataOf(useMembers(teamId))?.find(({ id }) => id === memberId);
  const gone = !team || !member || !mayActFor(team, memberId);
  useEffect(() => {
    if (gone) close();
  }, [gone, close]);
  if (gone) return null;
  return (
    <>
      <Row gap={16}>
        <Avatar name={member.name} url={member.photoUrl} size={72} />
        <Column grow gap={6}>
          {member.birthday && (
            <InfoLine
              icon="cake-variant-outline"
              text={t('squad.born', { day: dates.dayWithYear(member.birthday) })}
            />
          )}
          <Row wrap gap={4}>
            <MemberTags team={team} member={member} />
          </Row>
        </Column>
      </Row>
      <Parents team={team} member={member} />
      <Actions team={team} member={member} />
    </>
  );
}

export function openMemberSheet(teamId: string, member: Member): void {
  openSheet(member.name, (close) => <MemberSheet teamId={teamId} memberId={member.id} close={close} />);
}
