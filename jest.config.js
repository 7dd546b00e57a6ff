const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@tests/(.*)$": "<rootDir>/tests/$1",
};
const shared = {
  roots: ["<rootDir>/src", "<rootDir>/tests"],
  cacheDirectory: "<rootDir>/.cache/jest",
};

const onNode = {
  ...shared,
  testEnvironment: "node",
  transform: { "\\.(tsx?|m?js)$|pglite/.*\\.cjs$": "<rootDir>/tests/support/transform.js" },
  transformIgnorePatterns: ["/node_modules/(playwright-core|canvaskit-wasm|typescript)/"],
  // Globals are slow to reach inside Jest's sandbox, and the engines call Math in hot loops.
  sandboxInjectedGlobals: ["Math"],
  moduleNameMapper,
};

/** Packages that the phone gets as ES modules, beyond those that jest-expo knows. */
const PHONE_MODULES = [
  "@exodus/bytes",
  "@mapbox/point-geometry",
  "@mapbox/vector-tile",
  "@shopify/react-native-skia",
  "coordinate-format",
  "fflate",
  "flatbush",
  "flatqueue",
  "iconv-lite",
  "pbf",
  "@noble/hashes",
  "suncalc",
  "valtio",
];

function onPhone(platform) {
  const { watchPlugins, maxWorkers, passWithNoTests, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ["<rootDir>/tests/**/*.phone.test.ts?(x)"],
    testEnvironment: "<rootDir>/tests/support/phoneEnvironment.js",
    resolver: "react-native-reanimated/jest/resolver.js",
    setupFiles: [...preset.setupFiles, "<rootDir>/tests/support/phoneSetup.js"],
    transform: {
      "\\.mjs$": "<rootDir>/tests/support/transform.js",
      "\\.bin$": "jest-expo/src/preset/assetFileTransformer.js",
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${PHONE_MODULES.join("|")}|`),
    ),
    moduleNameMapper: { ...moduleNameMapper, ...preset.moduleNameMapper },
  };
}

module.exports = {
  testTimeout: 300_000,
  // A worker that has held several databases and Skia is slow to end.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...onNode,
      displayName: "node",
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/tests/browser/", "\\.phone\\.test\\."],
    },
    {
      ...onNode,
      displayName: "browser",
      testMatch: ["<rootDir>/tests/browser/**/*.test.ts"],
      globalSetup: "<rootDir>/tests/support/buildWeb.js",
    },
    onPhone("ios"),
    onPhone("android"),
  ],
};
