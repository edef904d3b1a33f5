import { checkInput, profileInput, type User } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMe } from '../../api/me';
import { uploadMyPhoto } from '../../api/pictures';
import { type CheckedForm, useCheckedForm } from '../../forms/useCheckedForm';
import { rememberUser, useUser } from '../../stores/session';
import { ChoiceField } from '../kit/Chips';
import { Field } from '../kit/Field';
import { Panel } from '../kit/Panel';
import { PictureField } from '../pictures/PictureField';
import { BirthdayField } from './BirthdayField';

interface ProfileValues extends Pick<User, 'accountKind'> {
  name: string;
  birthday: string;
  photo: string | null;
}

export function useProfileForm(onSaved?: () => void): CheckedForm<ProfileValues> {
  const { name, birthday, accountKind } = useUser();
  const defaultValues: ProfileValues = {
    name: name ?? '',
    birthday: birthday ?? '',
    accountKind,
    photo: null,
  };
  return useCheckedForm({
    defaultValues,
    fieldNames: { file: 'photo' },
    check: (values) => checkInput(profileInput, values),
    // The profile goes first, so that no photo is stored of someone who is too young for an account.
    save: async (_, { values: { photo }, changes }) => {
      const user = await updateMe(changes);
      return photo ? uploadMyPhoto(photo) : user;
    },
    onSaved: (user) => {
      rememberUser(user);
      onSaved?.();
    },
  });
}

export function ProfileFields({ form }: { form: CheckedForm<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  const { photoUrl } = useUser();
  const kinds = profileInput.shape.accountKind.options.map((value) => ({
    value,
    label: t(`profile.kinds.${value}`),
  }));
  return (
    <Panel gap={16}>
      <PictureField kind="photo" name={form.values.name} savedUrl={photoUrl} {...form.bind('photo')} />
      <Field
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bind('name')}
      />
      <BirthdayField
        label={t('profile.birthday')}
        hint={t('profile.birthdayHint')}
        likelyAge={30}
        {...form.bind('birthday')}
      />
      <ChoiceField
        label={t('profile.kind')}
        hint={t('profile.kindHint')}
        choices={kinds}
        {...form.bind('accountKind')}
      />
    </Panel>
  );
}
