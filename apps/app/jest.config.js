const SOURCE = '\\.[jt]sx?$';

/** Libraries that ship only ES modules. */
const MODULES = [
  'lucide-react-native',
  'd3-',
  'internmap',
  'uqr',
  '@exodus/bytes',
  '@noble/hashes',
];

function project(platform) {
  const { watchPlugins: _, passWithNoTests: __, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [babelJest, options] = preset.transform[SOURCE];
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = ['<rootDir>/jest.transform.js', { babelJest, options: { ...options, plugins } }];
  const [libraries, ...ignored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    // It names the folder of the cache, which the two projects share.
    id: 'homepoker',
    testMatch: ['<rootDir>/src/**/*.test.ts'],
    transform: { ...preset.transform, [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [libraries.replace('(?!(', `(?!(${MODULES.join('|')}|`), ...ignored],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// The first test also compiles the whole app. A stuck step fails much sooner, in `App.until`.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 600_000 };
