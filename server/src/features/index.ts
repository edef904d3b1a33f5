import type { Feature } from '../http/api';
import { accountRoutes } from './accounts/routes';
import { noticeRoutes } from './notices/routes';
import { signInRoutes } from './signin/routes';
import { systemRoutes } from './system/routes';
import { teamRoutes } from './teams/routes';

export const FEATURES: Feature[] = [systemRoutes, signInRoutes, accountRoutes, noticeRoutes, teamRoutes];
