import type { Season, SeasonInput, Team } from '@attendance/core/contract';
import { defaultSeasonFor, seasonHolds, shiftDay } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useToday } from '../../stores/clock';
import { openSheet } from '../../stores/sheets';
import { ActionButton } from '../kit/ActionButton';
import { ListRow } from '../kit/ListRow';
import { Panel } from '../kit/Panel';
import { Tag } from '../kit/Tag';
import { SeasonForm } from './SeasonForm';

/** `seasons` come latest first. */
export function SeasonList({ team, seasons }: { team: Team; seasons: Season[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const today = useToday(team.timeZone);
  const open = (title: string, season: Season | SeasonInput): void =>
    openSheet(title, (close) => <SeasonForm team={team} season={season} close={close} />);
  const addNext = (): void =>
    open(t('settings.addSeason'), defaultSeasonFor(shiftDay(seasons[0]?.endDate ?? today, 1), seasons));

  return (
    <Panel>
      {seasons.map((season) => (
        <ListRow
          key={season.id}
          title={season.name}
          subline={`${dates.dayWithYear(season.startDate)} – ${dates.dayWithYear(season.endDate)}`}
          tags={seasonHolds(season, today) && <Tag text={t('settings.currentSeason')} />}
          onPress={() => open(t('settings.editSeason'), season)}
        />
      ))}
      <ActionButton small kind="grey" icon="plus" label={t('settings.addSeason')} onPress={addNext} />
    </Panel>
  );
}
