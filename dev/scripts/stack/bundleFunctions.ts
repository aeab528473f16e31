import { context } from 'esbuild';

/** Bundles a server entry, with what it takes from domain/, into the one file that Firebase runs. */
export async function bundleFunctions(entry: string, outfile: string, { watch = false } = {}) {
  const bundler = await context({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    tsconfig: 'tsconfig.json',
  });
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
}
