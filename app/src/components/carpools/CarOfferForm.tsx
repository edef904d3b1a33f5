import { carpoolInput, checkInput, type Team } from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { offerCar } from '../../api/carpools';
import { SaveBar } from '../../forms/SaveBar';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import type { Participant } from '../eventPages/people';
import { PersonField } from '../eventPages/pickPerson';
import { Callout } from '../kit/Callout';
import { ChoiceField } from '../kit/Chips';
import { Field } from '../kit/Field';

const SEAT_COUNTS = Array.from({ length: LIMITS.seats }, (_, index) => index + 1);
const USUAL_SEATS = 3;

interface CarOfferFormProps {
  team: Team;
  eventId: string;
  drivers: Participant[];
  onDone(): void;
}

export function CarOfferForm({ team, eventId, drivers, onDone }: CarOfferFormProps): ReactNode {
  const { t } = useTranslation();
  const likely = drivers.find(({ id }) => id === team.selfMemberId) ?? drivers.find(({ mine }) => mine);
  const form = useCheckedForm({
    defaultValues: { driverMemberId: likely?.id ?? null, seats: USUAL_SEATS, note: '' },
    check: (values) => checkInput(carpoolInput, values),
    save: (input) => offerCar(eventId, input),
    onSaved: onDone,
  });
  const driver = drivers.find(({ id }) => id === form.values.driverMemberId);
  const forChild = driver !== undefined && team.childMemberIds.includes(driver.id);
  return (
    <>
      {(drivers.length > 1 || !likely) && (
        <PersonField
          label={t(forChild ? 'carpools.drivingFor' : 'carpools.whoDrives')}
          people={drivers}
          {...form.bind('driverMemberId')}
        />
      )}
      <ChoiceField
        label={t('carpools.seats')}
        choices={SEAT_COUNTS.map((count) => ({
          value: count,
          label: String(count),
          accessibleName: t('carpools.seatCount', { count }),
        }))}
        {...form.bind('seats')}
      />
      <Field label={t('carpools.note')} placeholder={t('carpools.noteExample')} {...form.bind('note')} />
      {driver && driver.status !== 'in' && <Callout text={t('carpools.answersIn', { name: driver.name })} />}
      <SaveBar form={form} saveLabel={t('carpools.offer')} blockedBy={useWriteBlock(team)} />
    </>
  );
}
