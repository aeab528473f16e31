import { startStack } from './stack';
import { serveExport } from './stack/app';
import { requireChromium } from './stack/prerequisites';
import { run } from './stack/processes';
import { end, Obstacle, runScript } from './stack/script';

runScript(async () => {
  const needsApp = process.argv[2] === '--app';
  const [command, ...args] = process.argv.slice(needsApp ? 3 : 2);
  if (!command) throw new Obstacle('Usage: withStack [--app] <command> [arguments]');
  if (needsApp) requireChromium();

  await startStack({ use: 'test', startApp: needsApp ? serveExport : undefined });
  await end(await run(command, args));
});
