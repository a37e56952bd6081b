/* eslint-env jest */
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's WebSocket needs its native module, and Node 20 has none of its own.
global.WebSocket = require('ws');
