// A scenario is `{ name, options, run }`. `options` go to `openApp`, and
// `run(page, capture)` calls `capture(stateName)` at each state that it reaches.
// The accessibility tests skip scenarios with `isScreenshotOnly`, which are slow or add no element.
// A state that ends by itself is captured with `{ isTransient: true }`.
const SETTLE_DELAY_MS = 700;

const SCENARIOS = [
  ...require('./homeScenarios'),
  ...require('./scanScenarios'),
  ...require('./catalogueScenarios'),
  ...require('./editingScenarios'),
  ...require('./exportScenarios'),
  ...require('./analysisScenarios'),
  ...require('./variantScenarios'),
];

/** Lets transitions end and thumbnails load. */
async function waitUntilSettled(page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

module.exports = { SCENARIOS, waitUntilSettled };
