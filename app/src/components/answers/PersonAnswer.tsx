import type { Team, TeamEvent } from '@attendance/core/contract';
import { explicitPart } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { nameOf } from '../../offline/queueAnswer';
import type { ShownAnswer } from '../../offline/shownAnswers';
import { ActionButton } from '../kit/ActionButton';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { AnswerButtons } from './AnswerButtons';
import { AnswerOrigin } from './AnswerOrigin';
import { giveAnswer, openReasonSheet, tapStatus } from './giveAnswer';
import { RefusalNote } from './RefusalNote';

export interface PersonAnswerProps {
  team: Team;
  event: TeamEvent;
  eventName: string;
  answer: ShownAnswer;
  mayAnswer: boolean;
  /** `row` in a list, `card` on Home's next event, `full` with the ways to add a reason and to withdraw. */
  size: 'row' | 'card' | 'full';
}

const ROW_BUTTONS_WIDTH = 186;

const styles = StyleSheet.create({
  who: { flexGrow: 6, flexBasis: 104 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
  links: { justifyContent: 'space-between' },
});

export function PersonAnswer({
  team,
  event,
  eventName,
  answer,
  mayAnswer,
  size,
}: PersonAnswerProps): ReactNode {
  const { t } = useTranslation();
  const spot = { team, event, answer };
  const name = nameOf(answer);
  const explicit = explicitPart(answer);
  const compact = size === 'row';

  const who = (
    <Column gap={0} style={compact && styles.who}>
      <Words look={compact ? 'label' : 'name'} numberOfLines={compact ? 2 : undefined}>
        {name}
      </Words>
      <AnswerOrigin team={team} answer={answer} brief={size !== 'full'} />
    </Column>
  );
  const buttons = (
    <AnswerButtons
      name={name}
      eventName={eventName}
      status={answer.status}
      automatic={answer.source === 'absence'}
      disabled={!mayAnswer}
      compact={compact}
      onTap={(status) => tapStatus([spot], status)}
    />
  );
  const link = (label: string, onPress: () => void): ReactNode => (
    <ActionButton
      kind="link"
      label={label}
      accessibleName={t('answers.forPerson', { action: label, name })}
      disabled={!explicit}
      onPress={onPress}
    />
  );
  const editReason = (): void =>
    void (explicit && openReasonSheet([spot], explicit.status, answer.reason ?? ''));

  return (
    <Column gap={6}>
      {compact ? (
        // On a narrow phone, or with large text, the buttons go under the name.
        <Row wrap>
          {who}
          <Row style={[styles.buttons, { flexBasis: ROW_BUTTONS_WIDTH * PixelRatio.getFontScale() }]}>
            {buttons}
          </Row>
        </Row>
      ) : (
        <>
          {who}
          {buttons}
        </>
      )}
      {answer.refused && <RefusalNote spot={spot} refused={answer.refused} mayAnswer={mayAnswer} />}
      {size === 'full' && mayAnswer && (
        <Row wrap style={styles.links}>
          {link(t(answer.reason ? 'answers.editReason' : 'answers.addReason'), editReason)}
          {link(t('answers.withdraw'), () => giveAnswer([spot], null))}
        </Row>
      )}
    </Column>
  );
}
