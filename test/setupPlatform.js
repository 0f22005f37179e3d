import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock lacks the commands that Android's ripple sends on a press.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  ...jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ViewNativeComponent',
  ),
  Commands: { hotspotUpdate() {}, setPressed() {} },
}));

const consoleMessages = [];

for (const methodName of ['error', 'warn']) {
  console[methodName] = (...parameters) =>
    consoleMessages.push(`console.${methodName}: ${format(...parameters)}`);
}

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(consoleMessages.splice(0).join('\n\n'));
  }
});
