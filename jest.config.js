const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@tests/(.*)$": "<rootDir>/tests/$1",
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/tests/browser/", "\\.phone\\.test\\."],
      transform: { "\\.tsx?$": "<rootDir>/tests/support/transform.js" },
      // Globals are slow to reach inside Jest's sandbox, and the engines call Math in hot loops.
      sandboxInjectedGlobals: ["Math"],
      moduleNameMapper,
    },
  ],
};
