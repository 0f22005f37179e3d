const { openApp } = require('./appPage');
const { launchChromium } = require('./chromium');

/**
 * Registers the hooks that share one browser among a file's tests. Returns a
 * function that takes the options of `openApp` and resolves with the page.
 * A test fails if one of its pages reports a problem.
 */
function setUpBrowser() {
  let browser;
  let openedApps = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    const problems = openedApps.flatMap(app => app.problems);
    openedApps = [];
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(problems).toEqual([]);
  });

  afterAll(() => browser.close());

  return async function openAppPage(options) {
    const app = await openApp(browser, options);
    openedApps.push(app);
    return app.page;
  };
}

module.exports = { setUpBrowser };
