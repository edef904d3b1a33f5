import { enterTeam, scenario } from '../support/stage';

export const scenarios = [
  scenario('Home names those whose birthday is this week, and nobody else', async ({ ui, world }) => {
    const { team, coach } = await world.team();
    // A leap year, so that every day of the calendar is in it.
    const bornOn = (fromToday: number) => `2016-${world.day(fromToday).slice(5)}`;
    await coach.call('POST', `/teams/${team.id}/members`, { name: 'Kim', birthday: bornOn(0) });
    await coach.call('POST', `/teams/${team.id}/members`, { name: 'Lou', birthday: bornOn(8) });
    await enterTeam(ui, coach, team);
    await ui.seeInOrder(['Birthdays this week', 'Kim (today)']);
    await ui.seeNo('Lou');
  }),

  scenario(
    'a cancelled event keeps its place before the next one, and past events are a tap away',
    async ({ ui, world }) => {
      const { team, coach } = await world.team();
      await world.event(coach, team, { title: 'Friendly', startsAt: world.at(-3) });
      const fitness = await world.event(coach, team, { title: 'Fitness' });
      await world.event(coach, team, { title: 'Tactics', startsAt: world.at(5) });
      await coach.call('PATCH', `/events/${fitness.id}`, { cancelled: true });
      await enterTeam(ui, coach, team);
      await ui.seeInOrder(['1 to answer', 'Fitness', 'Cancelled', 'Tactics']);
      await ui.seeNo('Friendly');
      await ui.tap('Past events');
      await ui.see('Friendly');
    },
  ),
];
