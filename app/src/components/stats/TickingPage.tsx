import { type Attendance, attendanceInput, checkInput } from '@attendance/core/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { saveAttendance } from '../../api/stats';
import { SaveBar } from '../../forms/SaveBar';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { showToast } from '../../stores/toasts';
import { EventCaption } from '../eventPages/EventCaption';
import type { EventPartData } from '../eventPages/EventPart';
import type { Participant } from '../eventPages/people';
import { Callout } from '../kit/Callout';
import { Chip } from '../kit/Chips';
import { Column, Row } from '../kit/Layout';
import { ListPage } from '../kit/Page';
import { Words } from '../kit/Words';
import { TickRow } from './TickRow';

type Ticks = Record<string, boolean>;

const styles = StyleSheet.create({ counter: { alignItems: 'flex-end' } });

export function TickingPage({ event, people, part: { entries } }: EventPartData<Attendance>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const players = people.all.filter(({ isCoach }) => !isCoach);
  const listed = [...players, ...people.all.filter(({ isCoach }) => isCoach)];
  const stored = new Map(entries.map(({ memberId, present }) => [memberId, present]));
  // The form holds only this coach's taps, so that fresher ticks from the server show under them.
  const isPresent = (person: Participant, taps: Ticks): boolean =>
    taps[person.id] ?? stored.get(person.id) ?? person.status === 'in';

  const form = useCheckedForm({
    defaultValues: { taps: {} as Ticks },
    check: ({ taps }) =>
      checkInput(attendanceInput, {
        entries: listed.map((person) => ({ memberId: person.id, present: isPresent(person, taps) })),
      }),
    save: (input) => saveAttendance(event.id, input),
    onSaved() {
      showToast({ text: t('attendance.saved') });
      navigation.goBack();
    },
  });
  useLeaveGuard(form);
  const { taps } = form.values;
  const tick = (chosen: Participant[], present: boolean): void =>
    form.change({ taps: { ...taps, ...Object.fromEntries(chosen.map(({ id }) => [id, present])) } });

  return (
    <ListPage
      title={t('attendance.title')}
      noRefresh
      footer={<SaveBar form={form} saveLabel={t('attendance.save')} blockedBy={useWriteBlock(useTeam())} />}
      list={{
        gap: 8,
        data: listed,
        ListHeaderComponent: (
          <Column>
            <Row>
              <Column grow>
                <EventCaption event={event} />
              </Column>
              <Column accessible gap={0} style={styles.counter}>
                <Words look="title" ink="accent">
                  {`${players.filter((person) => isPresent(person, taps)).length}/${players.length}`}
                </Words>
                <Words look="caption" ink="muted">
                  {t('attendance.playersPresent')}
                </Words>
              </Column>
            </Row>
            {event.cancelled && <Callout tone="unsure" text={t('attendance.cancelled')} />}
            {entries.length === 0 && <Callout text={t('attendance.fromAnswers')} />}
            <Row wrap>
              <Chip icon="check-all" label={t('attendance.all')} onPress={() => tick(listed, true)} />
              <Chip icon="close" label={t('attendance.none')} onPress={() => tick(listed, false)} />
            </Row>
          </Column>
        ),
        renderItem: ({ item }) => (
          <TickRow
            person={item}
            present={isPresent(item, taps)}
            onChange={(present) => tick([item], present)}
          />
        ),
      }}
    />
  );
}
