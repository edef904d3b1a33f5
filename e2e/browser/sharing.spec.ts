import { expect } from '@playwright/test';
import { enterTeam } from '../support/stage';
import { test } from './fixtures';

test('with no share sheet, the answers are copied, grouped by status and without reasons', async ({
  ui,
  world,
}) => {
  const { team, coach } = await world.team();
  const parent = await world.parent(team, ['Kim', 'Lou']);
  const event = await world.event(coach, team, { place: 'Pitch' });
  await world.answer(parent, event, parent.childIds[0], 'in');
  await world.answer(parent, event, parent.childIds[1], 'out', 'Asthma');
  await enterTeam(ui, coach, team);
  await ui.tap('Training');
  await ui.see('Asthma');
  await ui.tap('Share answers');
  await ui.see('Copied.');
  expect(await ui.clipboard()).toMatch(
    /^Training\n.+ 17:00\nPitch\n\nIn \(1\)\n- Kim\n\nOut \(1\)\n- Lou\n\nNo answer \(1\)\n- Carla Coach$/,
  );
});
