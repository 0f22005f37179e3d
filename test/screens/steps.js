// Single user actions and queries, by role and accessible name.
import {
  act,
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import { flushUpdates } from './renderApp';

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

export const getButton = name => screen.getByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });
export const getHeading = name => screen.getByRole('heading', { name });
export const queryHeading = name => screen.queryByRole('heading', { name });
export const getRadio = name => screen.getByRole('radio', { name });
export const getField = label => screen.getByLabelText(label);
export const getToast = () => screen.getByRole('status');

/** Testing Library's role queries and toBeChecked do not recognise Android's native switch. */
export const getSwitch = name => screen.getByLabelText(name);

export function isSwitchOn(name) {
  const { props } = getSwitch(name);
  return Platform.OS === 'android' ? props.on : props.value;
}

/** Runs `trigger`, an event from outside React, and then the updates that it causes. */
export async function runEvent(trigger) {
  await act(async () => trigger());
  await flushUpdates();
}

async function pressElement(element) {
  await user.press(element);
  await flushUpdates();
}

export const pressButton = name => pressElement(getButton(name));
export const selectRadio = name => pressElement(getRadio(name));
export const toggleCheckbox = name =>
  pressElement(screen.getByRole('checkbox', { name }));

/** Delivers both presses before React renders the result of the first. */
export function pressButtonTwice(name) {
  const { onClick } = getButton(name).props;
  return runEvent(() => {
    onClick({});
    onClick({});
  });
}

export async function toggleSwitch(name) {
  await fireEvent(getSwitch(name), 'change', {
    nativeEvent: { value: !isSwitchOn(name) },
  });
  await flushUpdates();
}

export async function enterText(label, text) {
  await fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

export const pressHardwareBack = () =>
  runEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const dropFiles = ({ device }, source) =>
  runEvent(() => device.dropListeners.forEach(listener => listener(source)));

/** Notifies the AppState subscriptions that have not been removed. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  return runEvent(() => listeners.forEach(listener => listener('active')));
}

export const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

/** Matches the accessible name of the row or card whose first part is `name`. */
export const createRowPattern = name =>
  new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}, `);

export const getRow = name => getButton(createRowPattern(name));
export const openRow = name => pressButton(createRowPattern(name));
export const toggleRow = name => toggleCheckbox(createRowPattern(name));

/** Returns the names in the table's mounted rows, in screen order. */
export function getRowNames() {
  return within(screen.getByTestId('table-rows'))
    .getAllByRole(/button|checkbox/)
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

/**
 * Blocks the calls of `service[operationName]` after the first `allowedCount`.
 * Returns a function that lets them all proceed.
 */
export function blockCalls(service, operationName, allowedCount = 0) {
  const operation = service[operationName];
  let callCount = 0;
  let resolveBarrier;
  const barrier = new Promise(resolve => (resolveBarrier = resolve));
  service[operationName] = async (...parameters) => {
    if (++callCount > allowedCount) {
      await barrier;
    }
    return operation(...parameters);
  };
  return () => runEvent(resolveBarrier);
}
