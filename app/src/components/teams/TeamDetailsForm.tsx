import { checkInput, type Team, teamInput, type TeamInput } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { uploadLogo } from '../../api/pictures';
import { updateTeam } from '../../api/teams';
import { SheetForm, type TeamSheetProps } from '../../forms/SheetForm';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { TeamFields, type TeamValues } from './TeamFields';

export function TeamDetailsForm({ team, close }: TeamSheetProps): ReactNode {
  const form = useCheckedForm<TeamValues, TeamInput, Team>({
    defaultValues: { name: team.name, sport: team.sport, timeZone: team.timeZone, logo: null },
    fieldNames: { file: 'logo' },
    check: (values) => checkInput(teamInput, values),
    save: async (_, { values: { logo }, changes }) => {
      const changed = await updateTeam(team.id, changes);
      return logo ? uploadLogo(team.id, logo) : changed;
    },
    onSaved: close,
  });
  return (
    <SheetForm team={team} form={form}>
      <TeamFields form={form} logoUrl={team.logoUrl} />
    </SheetForm>
  );
}
