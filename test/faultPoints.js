import { ErrorCode } from '../src/runtime/errors';
import { yieldToEventLoop } from '../src/runtime/timeSlicer';
import { interceptCalls, startApp } from './appFixtures';
import { injectFault } from './faultInjection';

/** Returns what the user sees of each row, by name in NFC. */
export function describeEntries(app) {
  const { entries, edits, removedKeys } = app.getContent();
  return entries
    .map(({ name, key, md5, metadata, errorCode }) => ({
      name: name.normalize('NFC'),
      edits: edits.get(key),
      isRemoved: removedKeys.has(key),
      md5,
      metadata,
      errorCode,
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Resolves to `{ result }`, `{ error }` or, after a termination, `{}`. */
function runUntilFault(fault, runAction) {
  fault.arm();
  return Promise.race([
    fault.termination.then(() => ({})),
    (async () => ({ result: await runAction() }))().catch(error => ({ error })),
  ]);
}

/** Calls `verify` after each fault point of the scenario. Resolves to their number. */
export async function runFaultPoints(faultType, { setUp, act, verify }) {
  let currentTime = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
  const reference = await setUp();
  await act(reference);

  for (let faultNumber = 1; ; faultNumber++) {
    const { fakes, id } = await setUp();
    // Slow hashing makes the scan save checkpoints.
    interceptCalls(fakes.services.fileSystem, 'computeHashes', () => {
      currentTime += 5000;
    });
    const fault = injectFault(fakes.services, faultType, faultNumber);
    const app = startApp({ ...fakes, services: fault.services }, id);
    await app.actions.openCatalogue(id);
    const outcome = await runUntilFault(fault, () => act(app));
    if (!fault.wasReached()) {
      return faultNumber - 1;
    }

    const restartedApp = startApp(fakes, id);
    await yieldToEventLoop();
    if (restartedApp.getCatalogue() !== undefined) {
      await restartedApp.actions.openCatalogue(id);
      expect(restartedApp.getCatalogue().status).not.toBe('scanning');
    }
    if (faultType === 'failure') {
      expectConsistentState(app, restartedApp, outcome);
    }
    await verify({ ...outcome, app: restartedApp, reference });
  }
}

/** The running app reports an error that it can name, and shows what a restart shows. */
function expectConsistentState(app, restartedApp, { error }) {
  if (error !== undefined) {
    expect(Object.values(ErrorCode)).toContain(error.code);
  }
  expect(app.getCatalogue()?.status).toBe(restartedApp.getCatalogue()?.status);
  if (app.getCatalogue() !== undefined) {
    expect(describeEntries(app)).toEqual(describeEntries(restartedApp));
    expect(app.getCatalogue().rowCount).toBe(
      restartedApp.getCatalogue().rowCount,
    );
  }
}
