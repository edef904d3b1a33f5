import type { UserPatch } from '@attendance/core/contract';
import { LANGUAGES } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMe } from '../../api/me';
import { useServerAction } from '../../hooks/useServerAction';
import { syncAccount } from '../../session/syncAccount';
import { useOffline } from '../../stores/connection';
import { APPEARANCES, usePreferences } from '../../stores/preferences';
import { rememberUser, useUser } from '../../stores/session';
import { ACCENTS } from '../../theme/palettes';
import { CheckField } from '../kit/CheckField';
import { ChoiceField } from '../kit/Chips';
import { Panel } from '../kit/Panel';

export function PreferencesPanel({ serverSendsMail }: { serverSendsMail: boolean }): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const user = useUser();
  const offline = useOffline();
  const { busy, run } = useServerAction();
  const tellServer = (patch: UserPatch): void => run(async () => rememberUser(await updateMe(patch)));

  return (
    <Panel gap={16}>
      <ChoiceField
        label={t('account.language')}
        choices={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
        value={preferences.language}
        onChange={(language) => {
          usePreferences.setState({ language });
          void syncAccount();
        }}
      />
      <ChoiceField
        label={t('account.accent')}
        choices={ACCENTS.map((value) => ({ value, label: t(`account.accents.${value}`) }))}
        value={preferences.accent}
        onChange={(accent) => usePreferences.setState({ accent })}
      />
      <ChoiceField
        label={t('account.appearance')}
        choices={APPEARANCES.map((value) => ({ value, label: t(`account.appearances.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => usePreferences.setState({ appearance })}
      />
      {serverSendsMail && (
        <CheckField
          label={t('account.mail')}
          value={user.mailNotices}
          disabled={offline || busy}
          onChange={(mailNotices) => tellServer({ mailNotices })}
        />
      )}
    </Panel>
  );
}
