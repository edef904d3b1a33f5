import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../hooks/useTeam';
import { useReadOnly } from '../../hooks/useWriteBlock';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';

export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  if (!useReadOnly(team)) return null;
  const subscribe = (
    <ActionButton
      kind="link"
      label={t('schedule.subscribe')}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
  return (
    <Callout
      flush
      tone="unsure"
      icon="lock-outline"
      text={t('refusals.team_read_only')}
      aside={team.isCoach && subscribe}
    />
  );
}
