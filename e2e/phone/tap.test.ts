import { answerButton, enterTeam, eventually } from '../support/stage';
import { World } from '../support/world';
import { closeApp, phoneUi as ui } from './phoneUi';

const mockDrawn: string[] = [];

jest.mock('../../app/src/components/answers/AnswerButtons', () => {
  const { AnswerButtons } = jest.requireActual('../../app/src/components/answers/AnswerButtons');
  return {
    AnswerButtons(props) {
      mockDrawn.push(props.eventName.split(',')[0]);
      return AnswerButtons(props);
    },
  };
});

afterEach(closeApp);

test('a tap on Home gives a haptic tick, and redraws its own event and no other, also once it is saved', async () => {
  const world = new World();
  const { team, coach } = await world.team();
  for (const [index, title] of ['Fitness', 'Tactics', 'Sprints'].entries()) {
    await world.event(coach, team, { title, startsAt: world.at(3 + index) });
  }
  await enterTeam(ui, coach, team);
  await ui.see('3 to answer');

  mockDrawn.length = 0;
  await ui.tap(answerButton('In', 'Carla Coach', 'Tactics'));
  await ui.see('By you');
  // The team list's count comes last, after the live message.
  await eventually(async () => expect(await ui.storedOnDevice()).toContain('"unansweredEvents":2'));
  await new Promise((resolve) => setTimeout(resolve, 200));

  expect(new Set(mockDrawn)).toEqual(new Set(['Tactics']));
  expect(require('expo-haptics').selectionAsync).toHaveBeenCalledTimes(1);
});
