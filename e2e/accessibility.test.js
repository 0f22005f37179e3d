import { SCENARIOS, waitUntilSettled } from './screenshots/scenarios';
import { findAxeViolations } from './support';
import { setUpBrowser } from './support/jestBrowser';

const SCENARIO_TIMEOUT_MS = 300000;

const openAppPage = setUpBrowser();

test.each(SCENARIOS.filter(scenario => !scenario.isScreenshotOnly))(
  'no state of $name has a serious axe finding',
  async ({ options, run }) => {
    const page = await openAppPage({ reducedMotion: 'reduce', ...options });
    const findings = [];

    await run(page, async (stateName, { isTransient } = {}) => {
      if (!isTransient) {
        await waitUntilSettled(page);
        findings.push(
          ...(await findAxeViolations(page)).map(
            violation => `${stateName}: ${violation}`,
          ),
        );
      }
    });

    expect(findings).toEqual([]);
  },
  SCENARIO_TIMEOUT_MS,
);
