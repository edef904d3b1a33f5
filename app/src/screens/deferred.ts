// Every screen that the first one does not need, with zod and the form library behind them.
// They load as one piece, because the bundler moves what two pieces share into the first load.
export { AbsenceEditorScreen } from './absences/AbsenceEditorScreen';
export { AbsencesScreen } from './absences/AbsencesScreen';
export { AccountScreen } from './account/AccountScreen';
export { EditProfileScreen } from './account/EditProfileScreen';
export { NoticesScreen } from './account/NoticesScreen';
export { CarpoolsScreen } from './carpools/CarpoolsScreen';
export { DutiesScreen } from './duties/DutiesScreen';
export { EventEditorScreen } from './schedule/EventEditorScreen';
export { PastEventsScreen } from './schedule/PastEventsScreen';
export { ProfileSetupScreen } from './signin/ProfileSetupScreen';
export { InviteScreen } from './squad/InviteScreen';
export { SquadScreen } from './squad/SquadScreen';
export { AttendanceScreen } from './stats/AttendanceScreen';
export { StatisticsScreen } from './stats/StatisticsScreen';
export { JoinScreen } from './teams/JoinScreen';
export { NewTeamScreen } from './teams/NewTeamScreen';
export { SubscriptionScreen } from './teams/SubscriptionScreen';
export { TeamSettingsScreen } from './teams/TeamSettingsScreen';
