// A throwaway server in memory, with a team in mid-season. Only PORT is taken from the environment.
import { IN_MEMORY } from '../server/src/settings';
import { runServer } from '../server/src/runServer';
import { DEMO_SIGN_INS, seedDemo } from './demo/seedDemo';

const { url } = await runServer({ PORT: process.env.PORT, DATA_DIR: IN_MEMORY });
console.log('Making the demo team…');
await seedDemo(url);
console.log(`
The demo team is ready at ${url}, and is gone when you stop the server. Sign in as
  ${DEMO_SIGN_INS.coach}    the coach
  ${DEMO_SIGN_INS.player}   a player
  ${DEMO_SIGN_INS.parent}   a parent of two
`);
