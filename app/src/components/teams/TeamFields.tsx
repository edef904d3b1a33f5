import type { TeamInput } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../forms/useCheckedForm';
import { Field } from '../kit/Field';
import { PictureField } from '../pictures/PictureField';

export interface TeamValues extends TeamInput {
  logo: string | null;
}

export function TeamFields({
  form,
  logoUrl,
}: {
  form: CheckedForm<TeamValues>;
  logoUrl?: string | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PictureField kind="logo" name={form.values.name} savedUrl={logoUrl} {...form.bind('logo')} />
      <Field label={t('teams.name')} autoCapitalize="words" autoCorrect={false} {...form.bind('name')} />
      <Field label={t('teams.sport')} placeholder={t('teams.sportExample')} {...form.bind('sport')} />
      <Field
        label={t('teams.timeZone')}
        hint={t('teams.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind('timeZone')}
      />
    </>
  );
}
