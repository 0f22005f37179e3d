const { DEVICES } = require('../../dev/preview/devices');

const ACTION_TIMEOUT_MS = 20000;
const LOAD_TIMEOUT_MS = 90000;
const FIXTURE_MODIFIED_AT = Date.UTC(2026, 8, 12, 13, 3, 9);
const DRAG_STEP_COUNT = 12;
const FRAME_INTERVAL_MS = 16;

/** Collects console errors and warnings, uncaught errors, and requests that leave the preview. */
function collectProblems(page, previewUrl) {
  const problems = [];
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  page.on('pageerror', error => problems.push(`uncaught: ${error.stack}`));
  page.on('request', request => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== new URL(previewUrl).origin) {
      problems.push(`external request: ${request.url()}`);
    }
  });
  return problems;
}

/** Serves `bytesByPath` in place of the sample library. */
async function routeSampleLibrary(page, bytesByPath) {
  const manifest = Object.entries(bytesByPath).map(([path, bytes]) => ({
    path,
    type: 'file',
    sizeBytes: bytes.length,
    modifiedAt: FIXTURE_MODIFIED_AT,
  }));
  await page.route('**/sample-library.json', route =>
    route.fulfill({ json: manifest }),
  );
  await page.route('**/sample-library/*', route => {
    const path = decodeURIComponent(route.request().url().split('/').pop());
    return route.fulfill({ body: Buffer.from(bytesByPath[path]) });
  });
}

async function waitForApp(page, problems = []) {
  try {
    await page.waitForFunction(() => window.preview !== undefined);
  } catch (error) {
    throw new Error(`the app did not start:\n${problems.join('\n')}`, {
      cause: error,
    });
  }
}

/**
 * Opens the app alone, with touch input and empty storage. `conditions` are
 * those of dev/preview/conditions.js, and `sampleFiles` (bytes by path) replaces
 * the sample library. Other options go to Playwright's `browser.newContext`.
 * Returns the page and the growing array of `problems`.
 */
async function openApp(
  browser,
  {
    url = process.env.PREVIEW_URL,
    device = 'phone',
    conditions,
    sampleFiles,
    ...contextOptions
  } = {},
) {
  const { width, height } = DEVICES[device];
  const context = await browser.newContext({
    viewport: { width, height },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const page = await context.newPage();
  const problems = collectProblems(page, url);
  if (sampleFiles) {
    await routeSampleLibrary(page, sampleFiles);
  }
  const query = new URLSearchParams({
    conditions: JSON.stringify({ device, ...conditions }),
  });
  await page.goto(`${url}/app?${query}`);
  await waitForApp(page, problems);
  return { page, problems };
}

function setConditions(page, conditions) {
  return page.evaluate(
    changes => window.preview.setConditions(changes),
    conditions,
  );
}

/** Resizes the page, as rotating a phone does. */
async function setDevice(page, device) {
  const { width, height } = DEVICES[device];
  await setConditions(page, { device });
  await page.setViewportSize({ width, height });
}

/** Stored lists and conditions survive; access to files from the computer lapses. */
async function restartApp(page) {
  await page.evaluate(() => window.preview.waitForStoreWrites());
  await page.reload();
  await waitForApp(page);
}

/**
 * Drags a finger from the centre of `locator`, after resting for `holdMs`.
 * `onBeforeRelease` runs while the finger is still down.
 */
async function dragByTouch(
  locator,
  { deltaX = 0, deltaY = 0, holdMs = 0, onBeforeRelease },
) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const cdpSession = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = progress => ({
    x: x + width / 2 + deltaX * progress,
    y: y + height / 2 + deltaY * progress,
  });

  await sendTouch('touchStart', [getPoint(0)]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await sendTouch('touchMove', [getPoint(step / DRAG_STEP_COUNT)]);
    await page.waitForTimeout(FRAME_INTERVAL_MS);
  }
  await onBeforeRelease?.();
  await sendTouch('touchEnd', []);
  await cdpSession.detach();
}

/** Returns one line per element with a serious or critical axe finding. */
async function findAxeViolations(page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    window.axe.run(
      { exclude: ['.status-bar'] },
      { resultTypes: ['violations'] },
    ),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

module.exports = {
  dragByTouch,
  findAxeViolations,
  openApp,
  restartApp,
  setConditions,
  setDevice,
};
