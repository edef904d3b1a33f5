import assert from 'node:assert/strict';
import type { List, Member, Team } from '@attendance/core/contract';
import { enterCode, enterTeam, eventually, type Stage, type Ui } from './stage';
import type { Person } from './world';

export async function squadOf(viewer: Person, team: { id: string }): Promise<Member[]> {
  return (await viewer.call<List<Member>>('GET', `/teams/${team.id}/members`)).items;
}

export async function enterTab(ui: Ui, person: Person, team: Team, tab: string): Promise<void> {
  await enterTeam(ui, person, team);
  await ui.tap(tab);
}

export async function enterJoinScreen(ui: Ui, person: Person): Promise<void> {
  await ui.launch();
  await enterCode(ui, person.email);
  await ui.tap('Join by link/QR');
}

/** Acceptance check 5 from the team preview on, however the parent got there. */
export async function joinWithChildAndAnswer({ ui, world }: Stage, team: Team, coach: Person): Promise<void> {
  const event = await world.event(coach, team);
  await ui.see('Who joins?');
  await ui.see(team.name);
  await ui.seeControl('My child', { checked: true });
  await ui.type('Child’s name', 'Kim');
  await ui.pick('Child’s birthday', world.day(-3700));
  await ui.tap('Join team');
  await ui.tap(/^In: Kim/);
  await ui.tap('Team');
  await ui.seeInOrder(['Kim', 'Parent: Maria Mother']);

  const squad = await squadOf(coach, team);
  assert.deepEqual(
    squad.map(({ name }) => name),
    ['Carla Coach', 'Kim'],
  );
  await eventually(async () => {
    const answer = await world.answerOf(coach, event, squad[1].id);
    assert.deepEqual([answer?.status, answer?.source], ['in', 'parent']);
  });
}
