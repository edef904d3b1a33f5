import { absencePhase, dayIn } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceCard } from '../../components/absences/AbsenceCard';
import { AwayRow, isAwayOn, withMembers } from '../../components/absences/AwayToday';
import { personLabel } from '../../components/absences/WhoField';
import { AddButton } from '../../components/kit/AddButton';
import { Chip } from '../../components/kit/Chips';
import { EmptyState } from '../../components/kit/EmptyState';
import { Row } from '../../components/kit/Layout';
import { type Loadable, NotLoaded } from '../../components/kit/Loaded';
import { ListPage } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import { SectionTitle } from '../../components/kit/SectionTitle';
import { useTeam } from '../../hooks/useTeam';
import { useTeamAbsences } from '../../queries/absences';
import { useMembers } from '../../queries/members';
import { usePeopleInMyCare, useSchedules } from '../../queries/myPeople';
import { serverNow, useToday } from '../../stores/clock';

const VIEWS = ['mine', 'team'] as const;
const PHASES = ['current', 'upcoming', 'past'] as const;

/** The rows of a view, and what they are waiting for. */
interface Listing {
  rows: ReactElement[];
  queries: Loadable<unknown>[];
}

function section(title: string, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<SectionTitle key={title} title={title} count={rows.length} />, ...rows] : [];
}

function useMyListing(): Listing {
  const { t } = useTranslation();
  const inMyCare = usePeopleInMyCare();
  const mine = inMyCare.data?.filter(({ member }) => member.mine) ?? [];
  const schedules = useSchedules(mine);
  const entries = (schedules.data ?? [])
    .flatMap((person) => person.schedule.absences.map((absence) => ({ person, absence })))
    .sort((a, b) => a.absence.from.localeCompare(b.absence.from));
  const rows = PHASES.flatMap((phase) => {
    const cards = entries
      .filter(
        ({ person, absence }) => absencePhase(absence, dayIn(serverNow(), person.team.timeZone)) === phase,
      )
      .map((entry) => (
        <AbsenceCard key={entry.absence.id} {...entry} name={personLabel(entry.person, mine)} />
      ));
    return section(t(`absences.phases.${phase}`), phase === 'past' ? cards.reverse() : cards);
  });
  return { rows, queries: [inMyCare, schedules] };
}

function useTeamListing(): Listing {
  const { t } = useTranslation();
  const team = useTeam();
  const today = useToday(team.timeZone);
  const absences = useTeamAbsences(team);
  const members = useMembers(team.id);
  const away = withMembers(absences.data ?? [], members.data ?? [])
    .filter(({ absence }) => absencePhase(absence, today) !== 'past')
    .sort((a, b) => a.absence.from.localeCompare(b.absence.from));
  const rowsWhere = (awayToday: boolean): ReactElement[] =>
    away
      .filter((each) => isAwayOn(each, today) === awayToday)
      .map((each) => (
        <Panel key={each.absence.id}>
          <AwayRow {...each} />
        </Panel>
      ));
  const rows = [
    ...section(t('absences.awayToday'), rowsWhere(true)),
    ...section(t('absences.awaySoon'), rowsWhere(false)),
  ];
  return { rows, queries: [absences, members] };
}

export function AbsencesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const [view, setView] = useState<(typeof VIEWS)[number]>(team.isCoach ? 'team' : 'mine');
  const { rows, queries } = { mine: useMyListing(), team: useTeamListing() }[view];
  const missing = queries.find((query) => query.data === undefined);

  const switcher = (
    <Row wrap role="radiogroup" aria-label={t('absences.view')}>
      {VIEWS.map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`absences.${name}`)}
          chosen={view === name}
          onPress={() => setView(name)}
        />
      ))}
    </Row>
  );
  const empty = (
    <EmptyState
      icon="calendar-check-outline"
      title={t(view === 'mine' ? 'absences.emptyTitle' : 'absences.teamEmptyTitle')}
      text={t(view === 'mine' ? 'absences.emptyText' : 'absences.teamEmptyText')}
    />
  );
  return (
    <ListPage
      title={t('absences.title')}
      floating={
        <AddButton
          label={t('absences.add')}
          onPress={() => navigation.navigate('AbsenceEditor', { teamId: team.id })}
        />
      }
      list={{
        data: missing ? [] : rows,
        renderItem: ({ item }) => item,
        keyExtractor: (row) => String(row.key),
        ListHeaderComponent: switcher,
        ListEmptyComponent: missing ? <NotLoaded query={missing} /> : empty,
      }}
    />
  );
}
