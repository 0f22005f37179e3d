import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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
