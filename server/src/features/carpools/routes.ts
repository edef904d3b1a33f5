import { carpoolInput, carpoolListShape, carpoolShape } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import { readTeam, type WriteRules, writeTeam } from '../../access/teamAccess';
import { type Feature, idAndMemberParams, idParams, noContent } from '../../http/api';
import { type AnswerPair, loadPair } from '../answers/writeAnswer';
import { listCarpools } from './carpoolViews';
import { findCarpool, findRider, joinCar, leaveCar, offerCar } from './carpoolWrites';
import { dissolveCars } from './dissolveCars';

function forRider({ id, memberId }: { id: string; memberId: string }): WriteRules<AnswerPair> {
  return {
    target: ['carpools', id],
    load: (db) => findRider(db, id, memberId),
    allow: ({ standing }) => mayActFor(standing, memberId),
  };
}

export const carpoolRoutes: Feature = (api, context) => {
  api.get(
    '/events/:id/carpools',
    {
      schema: {
        summary: "An event's cars, and who is In but has no ride yet",
        params: idParams,
        response: { 200: carpoolListShape },
      },
    },
    async ({ caller, params: { id } }) => {
      const { db, team } = await readTeam(context, caller, ['events', id]);
      return listCarpools(db, { id, teamId: team.id });
    },
  );

  api.post(
    '/events/:id/carpools',
    {
      schema: {
        summary: 'Offer a car, which answers In',
        params: idParams,
        body: carpoolInput,
        response: { 201: carpoolShape },
      },
    },
    ({ caller, params: { id }, body }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['events', id],
          load: (db) => loadPair(db, id, body.driverMemberId),
          allow: ({ standing }) => mayActFor(standing, body.driverMemberId),
        },
        (write, driver) => offerCar(write, driver, body),
      ),
  );

  api.delete(
    '/carpools/:id',
    {
      schema: {
        summary: 'Withdraw a car, with a notice to its riders',
        params: idParams,
        response: noContent,
      },
    },
    ({ caller, params: { id } }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['carpools', id],
          load: (db) => findCarpool(db, id),
          allow: ({ standing }, car) => mayActFor(standing, car.driverMemberId),
        },
        (write) => dissolveCars(write, [id]),
      ),
  );

  api.put(
    '/carpools/:id/rides/:memberId',
    { schema: { summary: 'Take a seat', params: idAndMemberParams, response: { 200: carpoolShape } } },
    ({ caller, params }) =>
      writeTeam(context, caller, forRider(params), (write, rider) => joinCar(write, params.id, rider)),
  );

  api.delete(
    '/carpools/:id/rides/:memberId',
    { schema: { summary: 'Give up a seat', params: idAndMemberParams, response: noContent } },
    ({ caller, params }) =>
      writeTeam(context, caller, forRider(params), (write, rider) => leaveCar(write, params.id, rider)),
  );
};
