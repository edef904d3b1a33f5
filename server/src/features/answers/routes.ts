import { type Answer, answerInput, answerShape, withdrawalQuery } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import type { Caller } from '../../access/sessions';
import { writeTeam } from '../../access/teamAccess';
import { type Feature, idAndMemberParams } from '../../http/api';
import { type AnswerRequest, loadPair, writeAnswer } from './writeAnswer';

export const answerRoutes: Feature = (api, context) => {
  const save = (
    caller: Caller,
    { id, memberId }: { id: string; memberId: string },
    request: AnswerRequest,
  ): Promise<Answer> =>
    writeTeam(
      context,
      caller,
      {
        target: ['events', id],
        load: (db) => loadPair(db, id, memberId),
        allow: ({ standing }) => mayActFor(standing, memberId),
      },
      (write, pair) => writeAnswer(write, pair, request),
    );

  api.put(
    '/events/:id/answers/:memberId',
    {
      schema: {
        summary: 'Answer for a member',
        params: idAndMemberParams,
        body: answerInput,
        response: { 200: answerShape },
      },
    },
    ({ caller, params, body }) => save(caller, params, body),
  );

  api.delete(
    '/events/:id/answers/:memberId',
    {
      schema: {
        summary: 'Withdraw an explicit answer, and get the one that now stands',
        params: idAndMemberParams,
        querystring: withdrawalQuery,
        response: { 200: answerShape },
      },
    },
    ({ caller, params, query }) => save(caller, params, { ...query, status: null }),
  );
};
