/* eslint-env jest */
const {
  cleanupAsync,
  configure,
} = require('@testing-library/react-native/pure');

configure({ asyncUtilTimeout: 20_000 });

// `pure` registers no hook, so this precedes Testing Library's own cleanup. That one yields to the
// event loop before it unmounts, which lets the app's timers fire outside `act`.
afterEach(cleanupAsync);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's WebSocket needs its native module, and Node 20 has none of its own.
global.WebSocket = require('ws');
