const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': ['babel-jest', { caller: { name: 'jest', platform: 'web', isServer: true } }],
  },
};

module.exports = {
  globalSetup: '<rootDir>/test/support/setup/globalSetup.ts',
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'domain', roots: ['<rootDir>/test/domain'] },
    { ...nodeProject, displayName: 'rules', roots: ['<rootDir>/test/rules'] },
    {
      ...nodeProject,
      displayName: 'functions',
      roots: ['<rootDir>/test/functions'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup/isolatedProject.ts'],
    },
  ],
};
