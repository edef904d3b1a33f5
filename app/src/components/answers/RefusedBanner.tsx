import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTexts } from '../../hooks/useDateTexts';
import { navigator } from '../../navigation/navigator';
import { dismissRefusal } from '../../offline/queueAnswer';
import { isRefused, type RefusedAnswer } from '../../offline/queuedAnswers';
import { useAnswerQueue } from '../../offline/userQueue';
import { openSheet } from '../../stores/sheets';
import { ActionButton } from '../kit/ActionButton';
import { Callout } from '../kit/Callout';
import { Column } from '../kit/Layout';
import { Words } from '../kit/Words';
import { notSavedText } from './RefusalNote';

function RefusedList({ close }: { close(): void }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateTexts();
  const refused = useAnswerQueue((queue) => queue.entries).filter(isRefused);
  const open = ({ teamId, eventId }: RefusedAnswer): void => {
    close();
    navigator.navigate('Event', { teamId, eventId });
  };
  const dismiss = (entry: RefusedAnswer): void => {
    if (refused.length === 1) close();
    dismissRefusal(entry.opId);
  };
  return refused.map((entry) => (
    <Column key={entry.opId} gap={6}>
      <Words look="label">{`${entry.about.memberName} · ${entry.about.eventTitle} · ${dates.day(entry.about.day)}`}</Words>
      <Callout tone="out" text={notSavedText(entry)}>
        <ActionButton small kind="outline" label={t('answers.ok')} onPress={() => dismiss(entry)} />
        {entry.refusal !== 'not_found' && (
          <ActionButton
            small
            label={t('schedule.open', { event: entry.about.eventTitle })}
            onPress={() => open(entry)}
          />
        )}
      </Callout>
    </Column>
  ));
}

/** A refused answer may be far down the list, in another team, or on an event that is gone. */
export function RefusedBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useAnswerQueue((queue) => queue.entries.filter(isRefused).length);
  if (count === 0) return null;
  const show = (): void => openSheet(t('answers.refusedTitle'), (close) => <RefusedList close={close} />);
  return (
    <Callout
      flush
      tone="out"
      text={t('answers.refused', { count })}
      aside={<ActionButton kind="link" label={t('answers.showRefused')} onPress={show} />}
    />
  );
}
