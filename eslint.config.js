const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const { floorsRule } = require("./scripts/eslint/floors");

const NOT_ON_HERMES = "Hermes, the phone's engine, lacks this.";
const hermesGlobals = [
  ...["WebAssembly", "Worker", "crypto", "CompressionStream", "DecompressionStream"],
  ...["SharedArrayBuffer", "Atomics", "Buffer", "MessageChannel", "document", "localStorage"],
].map((name) => ({ name, message: NOT_ON_HERMES }));
const hermesProperties = [
  { property: "toSorted" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "DurationFormat" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
].map((use) => ({ ...use, message: NOT_ON_HERMES }));
const wholeBuffer = {
  selector: "MemberExpression[object.property.name='Data'][property.name='fromBytes']",
  message: "The phone's Skia ignores a view's offset and length. Use dataOf from @/map/graphics.",
};

const PLAIN = "Outside hooks/ and components/, a feature is plain TypeScript that runs anywhere.";
const notPlain = [
  {
    regex: "^(react|react-dom|react-native.*|expo.*|@expo.*|@react-native.*|node:.*)(/|$)",
    message: PLAIN,
  },
  { regex: "^valtio(/utils|/react.*)?$", message: `${PLAIN} Use valtio/vanilla.` },
  {
    regex: "^@shopify/react-native-skia",
    message: `${PLAIN} Import only Skia's types.`,
    allowTypeImports: true,
  },
  {
    regex: "^@/(.+/(hooks|components)/|ui/([A-Z]|use[A-Z]))",
    caseSensitive: true,
    message: PLAIN,
    allowTypeImports: true,
  },
];

const nodeOnly = ["src/cli/**", "src/server/**"];

module.exports = defineConfig([
  globalIgnores(["dist", "generated", ".cache", ".expo", "ios", "android", "expo-env.d.ts"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      // tsc checks these, and they are slow because they parse every package.
      "import/namespace": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "@typescript-eslint/array-type": "off",
    },
  },
  {
    files: ["*.js", "scripts/**", "tests/**", "bench/**", ".ci/**", ...nodeOnly],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["tests/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    plugins: { fairlead: { rules: { floors: floorsRule } } },
    rules: {
      "fairlead/floors": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-nodejs-modules": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: [...nodeOnly, "src/platform/**"], rules: { "import/no-nodejs-modules": "off" } },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...nodeOnly, "**/*.web.*", "src/platform/!(*.native).ts"],
    rules: {
      "no-restricted-globals": ["error", ...hermesGlobals],
      "no-restricted-properties": ["error", ...hermesProperties],
      "no-restricted-syntax": ["error", wholeBuffer],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...nodeOnly, "**/*.web.*", "src/{app,ui,platform}/**", "**/{hooks,components}/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns: notPlain }],
      "no-restricted-globals": ["error", ...hermesGlobals, { name: "process", message: PLAIN }],
    },
  },
]);
