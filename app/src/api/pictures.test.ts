import { SERVER_TIME_HEADER } from '@attendance/core/rules';

// The real axios on React Native's own FormData and XMLHttpRequest, down to the call into native code.
jest.unmock('axios');
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { sendRequest: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

const network = require('react-native/Libraries/Network/RCTNetworking').default;

function reply(body) {
  const emit = (event, ...details) =>
    network.addListener.mock.calls.find(([name]) => name === event)[1]([1, ...details]);
  emit('didReceiveNetworkResponse', 200, { [SERVER_TIME_HEADER]: new Date().toISOString() });
  emit('didReceiveNetworkData', JSON.stringify(body));
  emit('didCompleteNetworkResponse', '', false);
}

test('a picture goes to native code as a file part, with no content type that would hide the boundary', async () => {
  network.sendRequest.mockImplementation((...request) => {
    request.find((argument) => typeof argument === 'function')(1);
    setTimeout(() => reply({ logoUrl: '/images/1' }));
  });

  expect(await require('./pictures').uploadLogo('lions', 'file:///cache/small.png')).toEqual({
    logoUrl: '/images/1',
  });

  const [method, , url, headers, form] = network.sendRequest.mock.lastCall;
  expect([method, new URL(url).pathname]).toEqual(['PUT', '/teams/lions/logo']);
  expect(headers).not.toHaveProperty('content-type');
  expect(form.getParts()).toMatchObject([
    { fieldName: 'file', uri: 'file:///cache/small.png', headers: { 'content-type': 'image/png' } },
  ]);
});
