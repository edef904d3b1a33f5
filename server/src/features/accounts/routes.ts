import { pushTokenInput, type User, userPatch, type UserPatch, userShape } from '@attendance/core/contract';
import { isAdultOn } from '@attendance/core/rules';
import { lockAccount } from '../../access/teamAccess';
import { transact, type Write } from '../../db/transact';
import { type Feature, noContent } from '../../http/api';
import { invalidInput, Refusal } from '../../http/refusal';
import { accountToday, loadUser } from './users';

async function updateUser(write: Write, userId: string, patch: UserPatch): Promise<User> {
  const { db, now, live } = write;
  const { name, birthday } = patch;
  if (birthday !== undefined) {
    if (birthday > accountToday(now)) throw invalidInput({ birthday: 'in_the_future' });
    if (!isAdultOn(birthday, accountToday(now))) throw new Refusal('too_young');
  }
  if (name !== undefined || birthday !== undefined) {
    for (const team of await lockAccount(db, userId)) live.changed('team.changed', team.id);
    await db.updateTable('members').set({ name, birthday }).where('userId', '=', userId).execute();
  }
  if (Object.keys(patch).length > 0)
    await db.updateTable('users').set(patch).where('id', '=', userId).execute();
  return loadUser(write, userId);
}

export const accountRoutes: Feature = (api, context) => {
  api.get('/me', { schema: { summary: 'My account', response: { 200: userShape } } }, ({ caller }) =>
    loadUser({ db: context.db, now: context.clock.now() }, caller.userId),
  );

  api.patch(
    '/me',
    {
      schema: { summary: 'Change my profile or preferences', body: userPatch, response: { 200: userShape } },
    },
    ({ caller, body }) => transact(context, (write) => updateUser(write, caller.userId, body)),
  );

  api.put(
    '/me/push-token',
    { schema: { summary: "Register this device's push token", body: pushTokenInput, response: noContent } },
    ({ caller, body }) => transact(context, ({ push }) => push.registerToken(caller.sessionId, body.token)),
  );
};
