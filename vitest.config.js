import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Lets the app's real stores run in Node, by swapping each device module for its stand-in. */
const deviceStandIns = {
  name: 'device-stand-ins',
  enforce: 'pre',
  resolveId(source, importer) {
    const name = importer?.includes('/mobile/src/') && /\/device\/(\w+)$/.exec(source)?.[1];
    const standIn =
      name && fileURLToPath(new URL(`mobile/test/device/${name}.js`, import.meta.url));
    return standIn && existsSync(standIn) ? standIn : null;
  },
};

const timeouts = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000, interval: 10 } },
};

// Node loads the server itself, as in production; only tests go through Vite.
const loadedByNode = { deps: { external: [/\/(server\/(src|bin)|rules)\/(?!.*\.test\.js$)/] } };

export default defineConfig({
  test: {
    projects: [
      { test: { ...timeouts, name: 'rules', include: ['rules/**/*.test.js'] } },
      {
        test: {
          ...timeouts,
          name: 'server',
          include: ['server/{src,bin}/**/*.test.js'],
          server: loadedByNode,
        },
      },
      {
        plugins: [deviceStandIns],
        oxc: { jsx: 'automatic' },
        test: {
          ...timeouts,
          name: 'client',
          include: ['mobile/src/**/*.test.js'],
          exclude: ['**/*.phone.test.js'],
          server: { deps: { external: [/\/server\/src\//], inline: ['axios'] } },
        },
      },
      {
        test: {
          ...timeouts,
          name: 'cluster',
          include: ['server/test/cluster/*.test.js'],
          server: loadedByNode,
        },
      },
      {
        test: { name: 'install', include: ['server/test/install/*.test.js'], testTimeout: 900_000 },
      },
    ],
  },
});
