import { findInviteCodes } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { Db } from '../../db/db';
import type { Instant, Row } from '../../db/tables';
import { hashSecret } from '../../services/secrets';

export interface Invite {
  /** As the server wrote it, however it was typed. */
  code: string;
  team: Row<'teams'>;
  /** Null for the team link. */
  personal: { kind: 'guardian' | 'self'; memberId: string } | null;
}

/** The invite that a typed or pasted code stands for, while it is valid. */
export async function findInvite(db: Db, now: Instant, text: string): Promise<Invite | undefined> {
  const [code] = findInviteCodes(text);
  if (code === undefined) return undefined;
  const linked = await db.selectFrom('teams').selectAll().where('inviteCode', '=', code).executeTakeFirst();
  if (linked) return { code, team: linked, personal: null };

  const row = await db
    .selectFrom('personalInvites as invite')
    .innerJoin('teams', 'teams.id', 'invite.teamId')
    .selectAll('teams')
    .select(['invite.kind', 'invite.memberId'])
    .where('codeHash', '=', hashSecret(code))
    .where('expiresAt', '>=', now)
    .where(
      sql<boolean>`exists (
      select from member_users issuer
      where issuer.team_id = invite.team_id and issuer.user_id = invite.issued_by
        and (issuer.is_coach or issuer.member_id = invite.member_id))`,
    )
    .executeTakeFirst();
  if (!row) return undefined;
  const { kind, memberId, ...team } = row;
  return { code, team, personal: { kind, memberId } };
}
