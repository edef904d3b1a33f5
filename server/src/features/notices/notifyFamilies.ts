import { familiesOf, type TeamUser } from '../../access/teamUsers';
import type { PushMessage, PushService } from '../../services/push';

/** Tells the message's members and their parents. Each user gets one notice, naming only their own people. */
export function notifyFamilies(push: PushService, users: readonly TeamUser[], message: PushMessage): void {
  for (const [userId, memberIds] of familiesOf(users, message.memberIds)) {
    push.send([userId], { ...message, memberIds });
  }
}
