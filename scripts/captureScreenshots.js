// Usage: npm run screenshots -- [regular expression matched against "<name> <variant>"]
const { spawnSync } = require('node:child_process');

const [titlePattern = '.', ...playwrightArguments] = process.argv.slice(2);
const playwrightPath = require.resolve('@playwright/test/cli');

const { status } = spawnSync(
  process.execPath,
  [
    playwrightPath,
    'test',
    '--config=e2e/screenshots',
    `--grep=${titlePattern}`,
    ...playwrightArguments,
  ],
  { stdio: 'inherit' },
);
process.exitCode = status;
