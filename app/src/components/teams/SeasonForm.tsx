import { checkInput, type Season, seasonInput, type SeasonInput } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSeason, deleteSeason, updateSeason } from '../../api/seasonWrites';
import { SheetForm, type TeamSheetProps } from '../../forms/SheetForm';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { useServerAction } from '../../hooks/useServerAction';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { ActionButton } from '../kit/ActionButton';
import { askToConfirm } from '../kit/ask';
import { DateField, FieldPair } from '../kit/DateField';
import { Field } from '../kit/Field';

function DeleteSeasonButton({ team, season, close }: TeamSheetProps & { season: Season }): ReactNode {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  const blocked = useWriteBlock(team) !== null;
  const remove = async (): Promise<void> => {
    const question = {
      title: t('settings.deleteTitle', { name: season.name }),
      body: t('settings.deleteSeasonText'),
    };
    if (!(await askToConfirm({ ...question, action: t('common.delete'), danger: true }))) return;
    await deleteSeason(season.id);
    close();
  };
  return (
    <ActionButton
      kind="dangerOutline"
      label={t('settings.deleteSeason')}
      busy={busy}
      disabled={blocked}
      onPress={() => run(remove)}
    />
  );
}

/** Edits a season that has an id, and adds one that has none. */
export function SeasonForm({
  team,
  season,
  close,
}: TeamSheetProps & { season: Season | SeasonInput }): ReactNode {
  const { t } = useTranslation();
  const { name, startDate, endDate } = season;
  const saved = 'id' in season ? season : null;
  const form = useCheckedForm({
    defaultValues: { name, startDate, endDate },
    check: (values) => checkInput(seasonInput, values),
    save: (input, { changes }) => (saved ? updateSeason(saved.id, changes) : createSeason(team.id, input)),
    onSaved: close,
  });
  return (
    <>
      <SheetForm team={team} form={form}>
        <Field label={t('settings.seasonName')} {...form.bind('name')} />
        <FieldPair>
          <DateField label={t('settings.firstDay')} {...form.bind('startDate')} />
          <DateField label={t('settings.lastDay')} {...form.bind('endDate')} />
        </FieldPair>
      </SheetForm>
      {saved && <DeleteSeasonButton team={team} season={saved} close={close} />}
    </>
  );
}
