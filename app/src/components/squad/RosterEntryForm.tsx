import { checkInput, personInput } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addRosterEntry } from '../../api/members';
import { SheetForm, type TeamSheetProps } from '../../forms/SheetForm';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { BirthdayField } from '../account/BirthdayField';
import { Field } from '../kit/Field';
import { Words } from '../kit/Words';

export function RosterEntryForm({ team, close }: TeamSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm({
    defaultValues: { name: '', birthday: '' },
    check: (values) => checkInput(personInput, values),
    save: (person, { withOpId }) => addRosterEntry(team.id, withOpId(person)),
    onSaved: close,
  });
  return (
    <SheetForm team={team} form={form}>
      <Words look="detail" ink="muted">
        {t('squad.addHint')}
      </Words>
      <Field label={t('profile.name')} autoCapitalize="words" autoCorrect={false} {...form.bind('name')} />
      <BirthdayField label={t('profile.birthday')} likelyAge={14} {...form.bind('birthday')} />
    </SheetForm>
  );
}
