import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // Loading the Firebase SDKs anew would take longer than most files' tests.
    isolate: false,
    setupFiles: ['test/support/setup/properties.ts'],
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['test/unit/**/*.test.ts'], testTimeout: 20_000 },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{rules,server,contracts}/**/*.test.ts'],
          setupFiles: ['test/support/setup/server.ts'],
          // All files share the server's one test clock.
          fileParallelism: false,
          testTimeout: 45_000,
          hookTimeout: 45_000,
          expect: { poll: { timeout: 15_000, interval: 25 } },
        },
      },
      {
        extends: true,
        test: { name: 'release', include: ['test/release/*.test.ts'], testTimeout: 90_000 },
      },
    ],
  },
});
