import { findInviteCodes } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '../../api/failure';
import { JoinForm } from '../../components/join/JoinForm';
import { PastedInvite } from '../../components/join/PastedInvite';
import { QrScanner } from '../../components/join/QrScanner';
import { ActionButton } from '../../components/kit/ActionButton';
import { EmptyState } from '../../components/kit/EmptyState';
import { NotLoaded } from '../../components/kit/Loaded';
import { Page } from '../../components/kit/Page';
import { Panel } from '../../components/kit/Panel';
import type { ScreenProps } from '../../navigation/routes';
import { useInvitePreview } from '../../queries/invites';

function DeadInvite({ onStartOver }: { onStartOver(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('join.title')} noRefresh>
      <EmptyState icon="link-variant-off" title={t('join.invalidTitle')} text={t('join.invalid')}>
        <ActionButton label={t('join.tryAnother')} onPress={onStartOver} />
      </EmptyState>
    </Page>
  );
}

function Invited({ code, onStartOver }: { code: string; onStartOver(): void }): ReactNode {
  const { t } = useTranslation();
  const preview = useInvitePreview(code);
  if (refusalOf(preview.error)?.code === 'not_found') return <DeadInvite onStartOver={onStartOver} />;
  if (preview.data) return <JoinForm code={code} invite={preview.data} />;
  return (
    <Page title={t('join.title')} noRefresh>
      <NotLoaded query={preview} />
    </Page>
  );
}

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const given = route.params?.code;
  const show = (code?: string): void => navigation.setParams({ code });

  if (given) {
    const [code] = findInviteCodes(given);
    return code ? <Invited key={code} code={code} onStartOver={show} /> : <DeadInvite onStartOver={show} />;
  }
  return (
    <Page title={t('join.title')} noRefresh>
      <Panel>
        <QrScanner onFound={show} />
      </Panel>
      <Panel>
        <PastedInvite onFound={show} />
      </Panel>
    </Page>
  );
}
