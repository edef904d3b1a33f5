import type { Team } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { Avatar } from '../kit/Avatar';
import { ListRow } from '../kit/ListRow';

interface TeamHeadingProps {
  team: Pick<Team, 'name' | 'sport' | 'logoUrl'>;
  tags?: ReactNode;
  onPress?(): void;
}

export function TeamHeading({ team, ...row }: TeamHeadingProps): ReactNode {
  return (
    <ListRow
      title={team.name}
      subline={team.sport}
      leading={<Avatar name={team.name} url={team.logoUrl} size={56} />}
      {...row}
    />
  );
}
