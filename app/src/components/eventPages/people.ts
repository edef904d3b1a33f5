import type { EventDetail, Member } from '@attendance/core/contract';
import type { AnswerStatus } from '@attendance/core/rules';
import { t } from 'i18next';

/** A member as one event knows them. */
export interface Participant {
  id: string;
  name: string;
  photoUrl: string | null;
  status: AnswerStatus | null;
  isCoach: boolean;
  /** Myself or my child. */
  mine: boolean;
  /** False for someone who has left since. */
  inTeam: boolean;
}

export interface Participants {
  all: Participant[];
  byId(memberId: string): Participant;
}

export function participantsOf(event: EventDetail, members: Member[]): Participants {
  const roster = new Map(members.map((member) => [member.id, member]));
  const answers = new Map(event.answers.map((answer) => [answer.memberId, answer]));
  const byId = (id: string): Participant => {
    const member = roster.get(id);
    const answer = answers.get(id);
    return {
      id,
      name: member?.name ?? answer?.memberName ?? t('common.formerMember'),
      photoUrl: member?.photoUrl ?? null,
      status: answer?.status ?? null,
      isCoach: member?.role === 'coach',
      mine: member?.mine ?? false,
      inTeam: member !== undefined,
    };
  };
  return { all: [...answers.keys()].map(byId), byId };
}
