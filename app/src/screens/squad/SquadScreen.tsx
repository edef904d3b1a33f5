import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/kit/AddButton';
import { GlyphButton } from '../../components/kit/GlyphButton';
import { dataOf, NotLoaded } from '../../components/kit/Loaded';
import { ListPage } from '../../components/kit/Page';
import { MemberRow } from '../../components/squad/MemberRow';
import { RosterEntryForm } from '../../components/squad/RosterEntryForm';
import { TeamOverview } from '../../components/squad/TeamOverview';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { useMembers } from '../../queries/members';
import { openSheet } from '../../stores/sheets';

export function SquadScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const team = useTeam();
  const blockedBy = useWriteBlock(team);
  const query = useMembers(team.id);
  const members = dataOf(query);
  const addEntry = (): void =>
    openSheet(t('squad.add'), (close) => <RosterEntryForm team={team} close={close} />);

  return (
    <ListPage
      title={t('common.tabs.Squad')}
      action={
        team.isCoach && (
          <GlyphButton
            icon="cog-outline"
            ink="onFill"
            label={t('settings.title')}
            onPress={() => navigate('TeamSettings')}
          />
        )
      }
      floating={team.isCoach && <AddButton label={t('squad.add')} blockedBy={blockedBy} onPress={addEntry} />}
      list={{
        gap: 8,
        data: members,
        keyExtractor: (member) => member.id,
        renderItem: ({ item }) => <MemberRow team={team} member={item} />,
        ListHeaderComponent: members ? (
          <TeamOverview team={team} members={members} />
        ) : (
          <NotLoaded query={query} />
        ),
      }}
    />
  );
}
