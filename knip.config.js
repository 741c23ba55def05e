export default {
  workspaces: {
    '.': {
      // Folders whose modules are found at run time, not imported by name.
      entry: [
        'server/bin/commands/*.js',
        'server/src/{api/routes,demo/seeds,infra/db/migrations}/*.js',
        'server/src/domain/*/hooks.js',
        'server/src/**/*Worker.js',
        'bench/suites/*.js',
        'e2e/*.test.js',
      ],
      ignoreBinaries: ['glewlwyd', 'redis-server'],
      // Run by scripts/prepare.js.
      ignoreDependencies: ['patch-package'],
    },
    rules: { includeEntryExports: true },
    mobile: {
      // Expo brings the version that matches it.
      ignoreDependencies: ['babel-preset-expo'],
      entry: [
        'app/**/*.js',
        'src/**/*.{web,ios,android}.js',
        'src/**/*.test.js',
        'public/*.js',
        'test/device/*.js',
        'test/phone/*',
        '*.config.js',
      ],
    },
  },
};
