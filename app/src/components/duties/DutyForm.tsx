import { checkInput, type Duty, dutyInput, type Team } from '@attendance/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createDuty, deleteDuty, updateDuty } from '../../api/duties';
import { SaveBar } from '../../forms/SaveBar';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { useServerAction } from '../../hooks/useServerAction';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { Participant } from '../eventPages/people';
import { PersonField } from '../eventPages/pickPerson';
import { ActionButton } from '../kit/ActionButton';
import { askToConfirm } from '../kit/ask';
import { Chip } from '../kit/Chips';
import { Field } from '../kit/Field';
import { Row } from '../kit/Layout';

const USUAL_DUTIES = ['kits', 'drinks', 'cake'] as const;

interface DutyFormProps {
  team: Team;
  eventId: string;
  /** Left out, the form adds one. */
  duty?: Duty;
  people: Participant[];
  onDone(): void;
}

export function DutyForm({ team, eventId, duty, people, onDone }: DutyFormProps): ReactNode {
  const { t } = useTranslation();
  const blockedBy = useWriteBlock(team);
  const deleting = useServerAction();
  const form = useCheckedForm({
    defaultValues: { title: duty?.title ?? '', assigneeMemberId: duty?.assigneeMemberId ?? null },
    check: (values) => checkInput(dutyInput, values),
    save: (input, { changes, withOpId }) =>
      duty ? updateDuty(duty.id, changes) : createDuty(eventId, withOpId(input)),
    onSaved: onDone,
  });

  const remove = async ({ id, title }: Duty): Promise<void> => {
    const question = {
      title: t('duties.deleteTitle', { duty: title }),
      action: t('common.delete'),
      danger: true,
    };
    if (await askToConfirm(question)) deleting.run(() => deleteDuty(id).then(onDone));
  };

  return (
    <>
      <Field label={t('duties.name')} {...form.bind('title')} />
      {!duty && (
        <Row wrap>
          {USUAL_DUTIES.map((usual) => t(`duties.usual.${usual}`)).map((title) => (
            <Chip key={title} label={title} onPress={() => form.change({ title })} />
          ))}
        </Row>
      )}
      <PersonField
        label={t('duties.assignee')}
        people={people}
        nobody={t('duties.nobody')}
        {...form.bind('assigneeMemberId')}
      />
      <SaveBar form={form} blockedBy={blockedBy} />
      {duty && (
        <ActionButton
          kind="dangerOutline"
          label={t('duties.delete')}
          busy={deleting.busy}
          disabled={blockedBy !== null}
          onPress={() => void remove(duty)}
        />
      )}
    </>
  );
}
