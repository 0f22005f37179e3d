import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { App } from '../../src/App';
import { createSourceFakes, SOURCE_PATH } from '../appFixtures';
import { createDirectorySource } from '../fakes/fakeServices';

const START_TIME = Date.UTC(2026, 8, 20, 12);
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FLUSH_STEP_COUNT = 5;
// Together the steps outlast the double tap guard, as a deliberate second tap does.
const FLUSH_STEP_MS = 200;

// The clock is fake, so no result depends on the speed of the machine.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

export function setWindow(patch) {
  const dimensions = { ...PHONE_WINDOW, ...patch };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(START_TIME);
  setWindow({});
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, effects and transitions. React commits between the steps. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

/** Returns fakes for the current platform whose pickers answer with a directory of `contentByRelativePath`. */
export function createPlatformFakes(contentByRelativePath) {
  const fakes = createSourceFakes(contentByRelativePath);
  fakes.device.pickedSource = createDirectorySource(SOURCE_PATH);
  fakes.services.photoPermission.isRequiredForMediaFiles =
    Platform.OS === 'android';
  return fakes;
}

export async function renderApp(fakes = createPlatformFakes()) {
  await render(<App services={fakes.services} />);
  await flushUpdates();
  return fakes;
}

/** Ends the app as the system does, without the writes that unmounting causes, and starts it over the same stores. */
export async function restartApp(fakes) {
  const { valuesByStoreId } = fakes.device;
  const storedValues = [...valuesByStoreId].map(([storeId, values]) => [
    storeId,
    new Map(values),
  ]);
  await screen.unmount();
  await flushUpdates();
  storedValues.forEach(([storeId, values]) =>
    valuesByStoreId.set(storeId, values),
  );
  await renderApp(fakes);
}
