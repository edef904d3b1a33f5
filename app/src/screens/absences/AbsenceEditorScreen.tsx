import type { Absence } from '@attendance/core/contract';
import { ABSENCE_KINDS, absencePhase } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { updateAbsence } from '../../api/absences';
import {
  addForEach,
  checkAbsence,
  startingValues,
  type AbsenceValues,
} from '../../components/absences/absenceForm';
import { AbsencePreview, useAbsencePreview } from '../../components/absences/AbsencePreview';
import { AbsenceSaveBar } from '../../components/absences/AbsenceSaveBar';
import { KIND_ICONS, kindText } from '../../components/absences/absenceTexts';
import { EndAbsenceButton } from '../../components/absences/EndAbsenceButton';
import { PeriodFields } from '../../components/absences/PeriodFields';
import { WhoField } from '../../components/absences/WhoField';
import { Avatar } from '../../components/kit/Avatar';
import { ChoiceField } from '../../components/kit/Chips';
import { EmptyState } from '../../components/kit/EmptyState';
import { Field } from '../../components/kit/Field';
import { ListRow } from '../../components/kit/ListRow';
import { NotLoaded } from '../../components/kit/Loaded';
import { Page } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import { type CheckedForm, useCheckedForm } from '../../forms/useCheckedForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { WordedFailure } from '../../i18n/failures';
import type { ScreenProps } from '../../navigation/routes';
import {
  type ScheduledPerson,
  type TeamPerson,
  usePeopleInMyCare,
  useSchedules,
} from '../../queries/myPeople';
import { useToday } from '../../stores/clock';
import { showToast } from '../../stores/toasts';

interface AbsenceFormProps {
  people: TeamPerson[];
  editing: { person: ScheduledPerson; absence: Absence } | null;
}

function AbsenceForm({ people, editing }: AbsenceFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const today = useToday(team.timeZone);
  const ended = useRef(false);
  const absence = editing?.absence ?? null;
  // With several people nobody is preselected, so nobody is marked away by oversight.
  const mine = people.filter((person) => person.member.mine);
  const preset = editing ? [editing.person] : mine.length === 1 ? mine : [];
  const among = (ids: string[]): TeamPerson[] => people.filter(({ member }) => ids.includes(member.id));

  const form: CheckedForm<AbsenceValues> = useCheckedForm({
    defaultValues: startingValues(
      absence,
      preset.map(({ member }) => member.id),
      today,
    ),
    check: checkAbsence,
    async save(input, { values: { memberIds }, changes, withOpId }) {
      if (absence) return updateAbsence(absence.id, changes);
      const { unsavedIds, report } = await addForEach(among(memberIds), input, withOpId);
      if (unsavedIds.length === 0) return true;
      // Another try, perhaps with other days, is for the others alone.
      form.change({ memberIds: unsavedIds });
      throw new WordedFailure(report);
    },
    onSaved() {
      navigation.goBack();
      showToast({ text: t('absences.saved') });
    },
  });
  useLeaveGuard({ edited: form.edited, isSaved: () => ended.current || form.isSaved() });
  const leave = (): void => {
    ended.current = true;
    navigation.goBack();
  };

  const chosen = among(form.values.memberIds);
  const preview = useAbsencePreview(chosen, absence, form.values);
  // With people from several teams, a read-only one is reported for its person after saving the rest.
  const [onlyTeam, ...otherTeams] = new Set(
    (chosen.length > 0 ? chosen : people).map((person) => person.team),
  );
  const blockedBy = useWriteBlock(otherTeams.length > 0 ? undefined : onlyTeam);
  const kinds = ABSENCE_KINDS.map((value) => ({ value, label: kindText(value), icon: KIND_ICONS[value] }));
  const member = editing?.person.member;

  return (
    <Page
      noRefresh
      title={t(editing ? 'absences.editTitle' : 'absences.add')}
      footer={<AbsenceSaveBar form={form} preview={preview} blockedBy={blockedBy} />}
    >
      <Panel gap={16}>
        {member ? (
          <ListRow leading={<Avatar name={member.name} url={member.photoUrl} />} title={member.name} />
        ) : (
          <WhoField label={t('absences.who')} people={people} {...form.bind('memberIds')} />
        )}
        <ChoiceField
          label={t('absences.kind')}
          hint={t('absences.privacy')}
          choices={kinds}
          {...form.bind('kind')}
        />
        <PeriodFields form={form} today={today} />
      </Panel>
      <AbsencePreview preview={preview} />
      <Panel>
        <Field multiline label={t('absences.note')} {...form.bind('note')} />
      </Panel>
      {editing && absencePhase(editing.absence, today) === 'current' && (
        <EndAbsenceButton how="back" {...editing} onEnded={leave} />
      )}
      {editing && <EndAbsenceButton how="delete" {...editing} onEnded={leave} />}
    </Page>
  );
}

/** One form for adding and for editing. */
export function AbsenceEditorScreen({ route: { params } }: ScreenProps<'AbsenceEditor'>): ReactNode {
  const { t } = useTranslation();
  const people = usePeopleInMyCare();
  const schedules = useSchedules(people.data?.filter(({ member }) => member.id === params.memberId) ?? []);
  const person = schedules.data?.[0];
  const absence = person?.schedule.absences.find(({ id }) => id === params.absenceId);

  if (people.data && !params.absenceId) return <AbsenceForm people={people.data} editing={null} />;
  if (people.data && person && absence)
    return <AbsenceForm people={people.data} editing={{ person, absence }} />;
  const missing = [people, schedules].find((query) => query.data === undefined);
  return (
    <Page title={t(params.absenceId ? 'absences.editTitle' : 'absences.add')} noRefresh>
      {missing ? (
        <NotLoaded query={missing} />
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('common.notLoaded')}
          text={t('refusals.not_found')}
        />
      )}
    </Page>
  );
}
