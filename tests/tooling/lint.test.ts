import { spawnSync } from "node:child_process";

function rulesBroken(file, code) {
  const args = [
    "node_modules/eslint/bin/eslint.js",
    "--stdin",
    `--stdin-filename=${file}`,
    "--format=json",
  ];
  const { stdout } = spawnSync(process.execPath, args, { input: code, encoding: "utf8" });
  return JSON.parse(stdout)[0].messages.map(({ line, ruleId }) => [line, ruleId]);
}

test("ESLint holds feature code to its floor and to what every platform has", () => {
  const code = [
    'import "@/geo/sphere";',
    'import "@/routing/layer";',
    'import "react-native";',
    'import "expo-haptics";',
    'import "valtio";',
    'import "../geo/bbox";',
    "export const sorted = [1].toSorted();",
    "export const id = crypto.randomUUID();",
  ];
  expect(rulesBroken("src/weather/example.ts", code.join("\n"))).toEqual([
    [2, "fairlead/floors"],
    [3, "@typescript-eslint/no-restricted-imports"],
    [4, "@typescript-eslint/no-restricted-imports"],
    [5, "@typescript-eslint/no-restricted-imports"],
    [6, "fairlead/floors"],
    [7, "no-restricted-properties"],
    [8, "no-restricted-globals"],
  ]);
});

test("ESLint finds a circle between files", () => {
  expect(rulesBroken("src/geo/position.ts", 'export * from "@/geo/sphere";')).toEqual([
    [1, "import/no-cycle"],
  ]);
});
