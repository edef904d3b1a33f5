import { dayIn } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlyphDisc } from '../../components/kit/Avatar';
import { Callout } from '../../components/kit/Callout';
import { InfoLine } from '../../components/kit/InfoLine';
import { Column } from '../../components/kit/Layout';
import { Page } from '../../components/kit/Page';
import { Inset, Panel } from '../../components/kit/Panel';
import { Words } from '../../components/kit/Words';
import { SubscriptionActions } from '../../components/teams/SubscriptionActions';
import { STATUS_LOOKS, useSubscription } from '../../components/teams/SubscriptionTag';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useTeam } from '../../hooks/useTeam';

const styles = StyleSheet.create({ status: { alignItems: 'center', paddingVertical: 8 } });

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const team = useTeam();
  const { status, trialDays } = useSubscription(team);
  const endsAt = (status === 'active' && team.subscriptionExpiresAt) || team.trialEndsAt;
  return (
    <Page title={t('subscription.title')}>
      <Panel>
        <Column gap={8} style={styles.status}>
          <GlyphDisc icon={STATUS_LOOKS[status].icon} size={72} />
          <Words look="label" ink="muted" centered>
            {team.name}
          </Words>
          <Words role="heading" look="figure" centered>
            {t(`subscription.headline.${status}`, { count: trialDays })}
          </Words>
          <Words look="detail" ink="muted" centered>
            {t(`subscription.detail.${status}`, { day: dates.dayWithYear(dayIn(endsAt, team.timeZone)) })}
          </Words>
        </Column>
        <Inset>
          <InfoLine icon="account-group-outline" text={t('subscription.wholeTeam')} />
          <InfoLine icon="information-outline" text={t('subscription.noPayment')} />
        </Inset>
      </Panel>
      {team.isCoach ? (
        <SubscriptionActions teamId={team.id} status={status} />
      ) : (
        <Callout text={t('subscription.coachesOnly')} />
      )}
    </Page>
  );
}
