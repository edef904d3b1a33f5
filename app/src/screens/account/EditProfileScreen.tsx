import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/account/ProfileForm';
import { FormPage } from '../../forms/FormPage';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { ScreenProps } from '../../navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(navigation.goBack);
  return (
    <FormPage title={t('profile.editTitle')} form={form} blockedBy={useWriteBlock()}>
      <ProfileFields form={form} />
    </FormPage>
  );
}
