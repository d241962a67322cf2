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
  const babel = [babelJest, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  const [libraries, ...ignored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.ts'],
    transform: { ...preset.transform, [SOURCE]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [libraries.replace('(?!(', `(?!(${MODULES.join('|')}|`), ...ignored],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
