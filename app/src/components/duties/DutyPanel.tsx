import type { Duty, DutyPatch } from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { updateDuty } from '../../api/duties';
import { useServerAction } from '../../hooks/useServerAction';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { Participants } from '../eventPages/people';
import { pickPerson } from '../eventPages/pickPerson';
import { ActionButton } from '../kit/ActionButton';
import { Avatar, GlyphDisc } from '../kit/Avatar';
import { CheckField } from '../kit/CheckField';
import { GlyphButton } from '../kit/GlyphButton';
import { Column, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Panel } from '../kit/Panel';
import { Tag } from '../kit/Tag';

function stateTag({ done, assigneeMemberId, assigneeIsOut }: Duty): ReactNode {
  if (done) return <Tag tone="in" icon="check" text={t('duties.done')} />;
  if (assigneeMemberId === null) return <Tag tone="unsure" icon="circle-outline" text={t('duties.open')} />;
  return assigneeIsOut && <Tag tone="out" icon="alert-circle-outline" text={t('duties.holderOut')} />;
}

export function DutyPanel({
  duty,
  people,
  onEdit,
}: {
  duty: Duty;
  people: Participants;
  onEdit(): void;
}): ReactNode {
  const team = useTeam();
  const { busy, run } = useServerAction();
  const disabled = useWriteBlock(team) !== null || busy;
  const holder = duty.assigneeMemberId === null ? null : people.byId(duty.assigneeMemberId);
  const mine = people.all.filter((person) => person.mine);
  const change = (patch: DutyPatch): void => run(() => updateDuty(duty.id, patch));
  const named = (action: string): string => t('duties.actionOn', { action, duty: duty.title });

  return (
    <Panel role="group" aria-label={duty.title}>
      <ListRow
        leading={
          holder ? (
            <Avatar name={holder.name} url={holder.photoUrl} />
          ) : (
            <GlyphDisc icon="clipboard-list-outline" size={40} />
          )
        }
        title={duty.title}
        subline={holder?.name}
        tags={stateTag(duty)}
        trailing={
          team.isCoach && (
            <GlyphButton
              icon="pencil-outline"
              label={named(t('common.edit'))}
              disabled={disabled}
              onPress={onEdit}
            />
          )
        }
      />
      {!holder && !duty.done && mine.length > 0 && (
        <ActionButton
          small
          kind="outline"
          label={t('duties.take')}
          accessibleName={named(t('duties.take'))}
          disabled={disabled}
          onPress={() =>
            pickPerson(t('duties.whoTakes'), mine, (assigneeMemberId) => change({ assigneeMemberId }))
          }
        />
      )}
      {(holder ? mayActFor(team, holder.id) : duty.done && team.isCoach) && (
        <Row>
          <Column grow>
            <CheckField
              label={t('duties.done')}
              value={duty.done}
              disabled={disabled}
              onChange={(done) => change({ done })}
            />
          </Column>
          {!duty.done && (
            <ActionButton
              small
              kind="grey"
              label={t('duties.release')}
              accessibleName={named(t('duties.release'))}
              disabled={disabled}
              onPress={() => change({ assigneeMemberId: null })}
            />
          )}
        </Row>
      )}
    </Panel>
  );
}
