import { checkInput, type Team, teamInput, type TeamInput } from '@attendance/core/contract';
import { TRIAL_DAYS } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadLogo } from '../../api/pictures';
import { createTeam } from '../../api/teams';
import { Callout } from '../../components/kit/Callout';
import { Panel } from '../../components/kit/Panel';
import { TeamFields, type TeamValues } from '../../components/teams/TeamFields';
import { FormPage } from '../../forms/FormPage';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { describeFailure } from '../../i18n/failures';
import { openTeam } from '../../navigation/navigator';
import { deviceTimeZone } from '../../platform/deviceLocale';
import { loadTeams } from '../../queries/teams';
import { showToast } from '../../stores/toasts';

export function NewTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm<TeamValues, TeamInput, Team>({
    defaultValues: { name: '', sport: '', timeZone: deviceTimeZone(), logo: null },
    check: (values) => checkInput(teamInput, values),
    save: async (input, { values: { logo }, withOpId }) => {
      const team = await createTeam(withOpId(input));
      // The team exists by now, and its logo can be set later.
      const tellOfLogo = (error: unknown): void =>
        showToast({ text: t('teams.logoFailed', { reason: describeFailure(error) }), failed: true });
      if (logo) await uploadLogo(team.id, logo).catch(tellOfLogo);
      await loadTeams();
      return team;
    },
    onSaved: (team) => openTeam(team.id),
  });
  return (
    <FormPage title={t('teams.create')} form={form} saveLabel={t('teams.create')} blockedBy={useWriteBlock()}>
      <Panel gap={16}>
        <TeamFields form={form} />
      </Panel>
      <Callout icon="timer-sand" text={t('teams.trialNote', { days: TRIAL_DAYS })} />
    </FormPage>
  );
}
