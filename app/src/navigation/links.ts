import type { LinkingOptions } from '@react-navigation/native';
import { linkPrefixes, waitingLink } from '../platform/appLinks';
import type { StackRoutes } from './routes';

const EVENT = 'app/teams/:teamId/events/:eventId';

export const links: LinkingOptions<StackRoutes> = {
  prefixes: linkPrefixes(),
  getInitialURL: waitingLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Absences: 'app/absences',
          Squad: 'app/team',
          Statistics: 'app/statistics',
          Account: 'app/account',
        },
      },
      Teams: 'app/teams',
      NewTeam: 'app/new-team',
      Join: 'join/:code?',
      Notices: 'app/notices',
      MyAccount: 'app/me',
      EditProfile: 'app/profile',
      Event: EVENT,
      EventEditor: 'app/teams/:teamId/event-editor',
      PastEvents: 'app/past',
      Carpools: `${EVENT}/carpools`,
      Duties: `${EVENT}/duties`,
      Attendance: `${EVENT}/attendance`,
      AbsenceEditor: 'app/teams/:teamId/absence-editor',
      Invite: 'app/invite',
      TeamSettings: 'app/settings',
      Subscription: 'app/subscription',
    },
  },
};
