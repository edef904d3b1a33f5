import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields, useProfileForm } from '../../components/account/ProfileForm';
import { Page } from '../../components/kit/Page';
import { Words } from '../../components/kit/Words';
import { SignOutButton } from '../../components/signin/SignOutButton';
import { SaveBar } from '../../forms/SaveBar';
import { useWriteBlock } from '../../hooks/useWriteBlock';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  const blockedBy = useWriteBlock();
  return (
    <Page
      title={t('profile.setupTitle')}
      noRefresh
      footer={<SaveBar form={form} saveLabel={t('profile.continue')} blockedBy={blockedBy} />}
    >
      <Words look="detail" ink="muted">
        {t('profile.intro')}
      </Words>
      <ProfileFields form={form} />
      <SignOutButton />
    </Page>
  );
}
