import { takeWhile } from 'es-toolkit';
import { startStack } from './stack';
import { serveExport } from './stack/app';
import { requireChromium } from './stack/prerequisites';
import { run } from './stack/processes';
import { requireIndexes } from './stack/requireIndexes';
import { end, Obstacle, runScript } from './stack/script';

runScript(async () => {
  const words = process.argv.slice(2);
  const flags = takeWhile(words, (word) => word.startsWith('--'));
  const [command, ...args] = words.slice(flags.length);
  if (!command) throw new Obstacle('Usage: withStack [--app] [--release] <command> [arguments]');
  const needsApp = flags.includes('--app');
  if (needsApp) requireChromium();

  await startStack({
    use: 'test',
    startApp: needsApp ? serveExport : undefined,
    serverEntry: flags.includes('--release') ? 'functions/src/index.ts' : undefined,
  });
  const exitCode = await run(command, args);
  if (exitCode === 0) await requireIndexes();
  await end(exitCode);
});
