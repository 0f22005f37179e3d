import { createError, ErrorCode } from '../src/runtime/errors';

const STORE_WRITES = ['setString', 'removeKey', 'trimStore', 'deleteStore'];
const DEVICE_SERVICES = [
  'fileSystem',
  'sourcePicker',
  'thumbnailGenerator',
  'exportDestination',
];

/**
 * Wraps `services` so that, once `arm()` is called, the store write or device
 * call number `faultNumber` is a fault. With `faultType` 'failure' that call
 * fails. With 'termination' neither it nor any later call takes effect, and
 * `termination` resolves.
 */
export function injectFault(services, faultType, faultNumber) {
  let isArmed = false;
  let callCount = 0;
  let resolveTermination;
  const termination = new Promise(resolve => (resolveTermination = resolve));

  function isFault() {
    callCount += isArmed ? 1 : 0;
    if (faultType === 'termination' && callCount >= faultNumber) {
      resolveTermination();
      return true;
    }
    return isArmed && callCount === faultNumber;
  }

  function wrapStore(store) {
    const wrapWrite =
      name =>
      (...parameters) => {
        if (isFault()) {
          throw createError(ErrorCode.DISK_FULL, `injected fault in ${name}`);
        }
        return store[name](...parameters);
      };
    const writes = STORE_WRITES.map(name => [name, wrapWrite(name)]);
    return { ...store, ...Object.fromEntries(writes) };
  }

  function wrapOperation(name, operation) {
    return async (...parameters) => {
      if (isFault()) {
        if (faultType === 'termination') {
          await new Promise(() => {});
        }
        throw createError(ErrorCode.IO_FAILED, `injected fault in ${name}`);
      }
      const result = await operation(...parameters);
      return name === 'createOutputFile' ? wrapService(result) : result;
    };
  }

  function wrapService(service) {
    return Object.fromEntries(
      Object.entries(service).map(([name, member]) => [
        name,
        typeof member === 'function' ? wrapOperation(name, member) : member,
      ]),
    );
  }

  return {
    services: {
      ...services,
      ...Object.fromEntries(
        DEVICE_SERVICES.map(name => [name, wrapService(services[name])]),
      ),
      openStore: storeId => wrapStore(services.openStore(storeId)),
    },
    termination,
    arm() {
      isArmed = true;
    },
    wasReached: () => callCount >= faultNumber,
  };
}

/** Makes the store writes for which `shouldFail(key)` is true throw DISK_FULL. */
export function failStoreWrites(services, shouldFail) {
  const { openStore } = services;
  services.openStore = storeId => {
    const store = openStore(storeId);
    return {
      ...store,
      setString(key, value) {
        if (shouldFail(key)) {
          throw createError(ErrorCode.DISK_FULL, `no space for key ${key}`);
        }
        store.setString(key, value);
      },
    };
  };
}
