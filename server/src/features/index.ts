import type { Feature } from '../http/api';
import { liveRoutes } from '../live/routes';
import { absenceRoutes } from './absences/routes';
import { accountRoutes } from './accounts/routes';
import { answerRoutes } from './answers/routes';
import { attendanceRoutes } from './attendance/routes';
import { carpoolRoutes } from './carpools/routes';
import { deletionRoutes } from './deletion/routes';
import { dutyRoutes } from './duties/routes';
import { eventRoutes } from './events/routes';
import { imageRoutes } from './images/routes';
import { inviteRoutes } from './invites/routes';
import { memberRoutes } from './members/routes';
import { noticeRoutes } from './notices/routes';
import { reminderRoutes } from './reminders/routes';
import { seasonRoutes } from './seasons/routes';
import { signInRoutes } from './signin/routes';
import { subscriptionRoutes } from './subscription/routes';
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
  reminderRoutes,
  attendanceRoutes,
  seasonRoutes,
  carpoolRoutes,
  dutyRoutes,
  subscriptionRoutes,
  imageRoutes,
  deletionRoutes,
  liveRoutes,
];
