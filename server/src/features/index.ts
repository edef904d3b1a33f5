import type { Feature } from '../http/api';
import { liveRoutes } from '../live/routes';
import { absenceRoutes } from './absences/routes';
import { accountRoutes } from './accounts/routes';
import { answerRoutes } from './answers/routes';
import { eventRoutes } from './events/routes';
import { inviteRoutes } from './invites/routes';
import { memberRoutes } from './members/routes';
import { noticeRoutes } from './notices/routes';
import { signInRoutes } from './signin/routes';
import { systemRoutes } from './system/routes';
import { teamRoutes } from './teams/routes';

export const FEATURES: Feature[] = [
  systemRoutes,
  signInRoutes,
  accountRoutes,
  noticeRoutes,
  teamRoutes,
  memberRoutes,
  inviteRoutes,
  eventRoutes,
  answerRoutes,
  absenceRoutes,
  liveRoutes,
];
