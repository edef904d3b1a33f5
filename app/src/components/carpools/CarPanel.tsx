import type { Carpool } from '@attendance/core/contract';
import { givesUpPlace, mayActFor } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { freeSeat, takeSeat, withdrawCar } from '../../api/carpools';
import { useServerAction } from '../../hooks/useServerAction';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { TOUCH_SIZE } from '../../theme/metrics';
import type { Participant, Participants } from '../eventPages/people';
import { pickPerson } from '../eventPages/pickPerson';
import { ActionButton } from '../kit/ActionButton';
import { askToConfirm } from '../kit/ask';
import { Avatar } from '../kit/Avatar';
import { GlyphButton } from '../kit/GlyphButton';
import { InfoLine } from '../kit/InfoLine';
import { Column, Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Inset, Panel } from '../kit/Panel';
import { Tag } from '../kit/Tag';
import { Words } from '../kit/Words';

const styles = StyleSheet.create({
  riders: { paddingVertical: 4, paddingRight: 0 },
  rider: { minHeight: TOUCH_SIZE },
});

interface CarPanelProps {
  car: Carpool;
  people: Participants;
  /** Those in no car for whom this user may act. */
  unseated: Participant[];
}

export function CarPanel({ car, people, unseated }: CarPanelProps): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const { busy, run } = useServerAction();
  const disabled = useWriteBlock(team) !== null || busy;
  const driver = people.byId(car.driverMemberId);
  const name = car.driverName ?? driver.name;
  const riders = car.riderMemberIds.map(people.byId);
  const free = car.seats - riders.length;
  const mayRide = unseated.filter(({ status }) => !givesUpPlace('rider', status));
  const forMine = mayRide.some(({ mine }) => mine);

  const withdraw = async (): Promise<void> => {
    const question = {
      title: t('carpools.withdrawTitle'),
      body: t('carpools.withdrawText', { count: riders.length }),
      action: t('carpools.withdrawAction'),
      danger: true,
    };
    if (riders.length === 0 || (await askToConfirm(question))) run(() => withdrawCar(car.id));
  };

  return (
    <Panel role="group" aria-label={t('carpools.carOf', { name })}>
      <ListRow
        leading={<Avatar name={name} url={car.driverName ? null : driver.photoUrl} />}
        title={name}
        subline={[
          car.driverName && t('carpools.with', { name: driver.name }),
          t('carpools.seatCount', { count: car.seats }),
        ]
          .filter(Boolean)
          .join(' · ')}
        tags={
          <Tag icon="car" tone={free > 0 ? 'in' : 'none'} text={t('carpools.freeSeats', { count: free })} />
        }
        trailing={
          mayActFor(team, driver.id) && (
            <GlyphButton
              icon="delete-outline"
              label={t('carpools.withdraw', { name })}
              disabled={disabled}
              onPress={() => void withdraw()}
            />
          )
        }
      />
      {car.note && <InfoLine icon="comment-text-outline" text={car.note} />}
      {riders.length > 0 && (
        <Inset gap={0} style={styles.riders}>
          {riders.map((rider) => (
            <Row key={rider.id} style={styles.rider}>
              <Avatar name={rider.name} url={rider.photoUrl} size={28} />
              <Column grow>
                <Words look="detail">{rider.name}</Words>
              </Column>
              {mayActFor(team, rider.id) && (
                <GlyphButton
                  icon="close"
                  label={t('carpools.leave', { name: rider.name })}
                  disabled={disabled}
                  onPress={() => run(() => freeSeat(car.id, rider.id))}
                />
              )}
            </Row>
          ))}
        </Inset>
      )}
      {mayRide.length > 0 && (
        <ActionButton
          small
          kind={free > 0 ? 'outline' : 'grey'}
          label={t(forMine ? 'carpools.ride' : 'carpools.addRider')}
          accessibleName={t(forMine ? 'carpools.rideWith' : 'carpools.addRiderTo', { name })}
          disabled={disabled}
          onPress={() => pickPerson(t('carpools.whoRides'), mayRide, (id) => run(() => takeSeat(car.id, id)))}
        />
      )}
    </Panel>
  );
}
