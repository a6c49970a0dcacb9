const project = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.tsx'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@testing/(.*)$': '<rootDir>/testing/$1',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|axios|')
    ),
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
