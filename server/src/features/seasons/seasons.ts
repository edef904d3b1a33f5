import { randomUUID } from 'node:crypto';
import { type Season, seasonFaults } from '@attendance/core/contract';
import { dayIn, defaultSeasonFor, seasonHolds, seasonsOverlap } from '@attendance/core/rules';
import { loadAccess, lockTeam, type TeamAccess, type TeamWrite } from '../../access/teamAccess';
import type { ServerContext } from '../../context';
import type { Db } from '../../db/db';
import { transact } from '../../db/transact';
import { invalidInput, refuseFaults } from '../../http/refusal';

function loadSeasons(db: Db, teamId: string): Promise<Season[]> {
  return db
    .selectFrom('seasons')
    .selectAll()
    .where('teamId', '=', teamId)
    .orderBy('startDate', 'desc')
    .execute();
}

export function findSeason(db: Db, id: string): Promise<Season | undefined> {
  return db.selectFrom('seasons').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Latest first. When none holds today, the default one is added, also to a lapsed team. */
export async function listSeasons(
  context: ServerContext,
  access: TeamAccess,
): Promise<{ seasons: Season[]; current: Season }> {
  const { team, now } = access;
  const today = dayIn(now, team.timeZone);
  const holdsToday = (season: Season): boolean => seasonHolds(season, today);

  const stored = await loadSeasons(access.db, team.id);
  const current = stored.find(holdsToday);
  if (current) return { seasons: stored, current };

  return transact(context, async ({ db }) => {
    await lockTeam(db, ['teams', team.id]);
    // 404 when the team was deleted meanwhile.
    await loadAccess({ db, now }, access.userId, ['teams', team.id]);
    const seasons = await loadSeasons(db, team.id);
    const addedMeanwhile = seasons.find(holdsToday);
    if (addedMeanwhile) return { seasons, current: addedMeanwhile };
    const season = { id: randomUUID(), teamId: team.id, ...defaultSeasonFor(today, seasons) };
    await db.insertInto('seasons').values(season).execute();
    return { seasons: await loadSeasons(db, team.id), current: season };
  });
}

/** Adds the season, or replaces the one with its id. */
export async function saveSeason({ db, live, team }: TeamWrite, season: Season): Promise<Season> {
  refuseFaults(seasonFaults(season));
  const others = (await loadSeasons(db, team.id)).filter(({ id }) => id !== season.id);
  const overlapped = others.find((other) => seasonsOverlap(season, other));
  if (overlapped) {
    throw invalidInput({
      [seasonHolds(overlapped, season.startDate) ? 'startDate' : 'endDate']: 'seasons_overlap',
    });
  }
  await db
    .insertInto('seasons')
    .values(season)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(season))
    .execute();
  live.changed('team.changed', team.id);
  return season;
}

export async function deleteSeason({ db, live, team }: TeamWrite, id: string): Promise<void> {
  await db.deleteFrom('seasons').where('id', '=', id).execute();
  live.changed('team.changed', team.id);
}
