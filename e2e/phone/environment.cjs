const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');
const startSqlite = require('sql.js');

/** Hands the tests what the presets replace or lack: a real network, a real SQLite and the process's zone. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = {
      web: {
        fetch,
        Request,
        Response,
        Headers,
        URL,
        URLSearchParams,
        AbortController,
        TextDecoder,
        ReadableStream,
      },
      WebSocket,
      Database: (await startSqlite()).Database,
      setTimeZone(zone) {
        process.env.TZ = zone;
      },
    };
  }
};
