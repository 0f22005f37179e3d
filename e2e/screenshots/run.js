// Usage: npm run screenshots -- <output_directory> [scenario_name_pattern]
const fs = require('node:fs');
const path = require('node:path');
const { launchChromium, openApp, startPreview } = require('../support');
const { SCENARIOS, waitUntilSettled } = require('./scenarios');

async function captureScenario(
  browser,
  url,
  { name, options, run },
  outputDirectory,
) {
  const { page, problems } = await openApp(browser, {
    url,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    ...options,
  });
  try {
    await run(page, async (stateName, { isTransient } = {}) => {
      if (!isTransient) {
        await waitUntilSettled(page);
      }
      await page.screenshot({
        path: path.join(outputDirectory, `${stateName}.png`),
      });
      console.log(`${stateName}.png`);
    });
  } catch (error) {
    problems.push(error.stack);
    await page.screenshot({
      path: path.join(outputDirectory, `failed ${name}.png`),
    });
  }
  await page.context().close();
  return problems;
}

async function captureScreenshots([outputArgument, namePattern = '']) {
  if (outputArgument === undefined) {
    throw new Error(
      'usage: npm run screenshots -- <output_directory> [scenario_name_pattern]',
    );
  }
  const outputDirectory = path.resolve(
    process.env.INIT_CWD ?? '.',
    outputArgument,
  );
  fs.mkdirSync(outputDirectory, { recursive: true });
  const preview = await startPreview();
  const browser = await launchChromium();
  for (const scenario of SCENARIOS.filter(({ name }) =>
    name.match(namePattern),
  )) {
    for (const problem of await captureScenario(
      browser,
      preview.url,
      scenario,
      outputDirectory,
    )) {
      console.error(`scenario "${scenario.name}": ${problem}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
  await preview.stop();
}

captureScreenshots(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
