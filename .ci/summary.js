// Shows what failed, and closes with one count of the tests and the other steps.
const { existsSync, readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const logs = process.argv[2];
const read = (name) => readFileSync(path.join(logs, name), "utf8");
let passed = 0;
let failed = 0;
let skipped = 0;

const jest = existsSync(path.join(logs, "jest.json")) ? JSON.parse(read("jest.json")) : undefined;
const hasCorpus = existsSync("../shared");
for (const test of jest?.testResults.flatMap((file) => file.assertionResults) ?? []) {
  if (test.status === "passed") passed++;
  else if (test.status === "failed") failed++;
  else if (!hasCorpus && test.title.endsWith("(needs the corpus)")) skipped++;
  else {
    console.log(`Skipped, which is a failure here: ${test.fullName}`);
    failed++;
  }
}

for (const file of readdirSync(logs).filter((name) => name.endsWith(".result"))) {
  const step = path.basename(file, ".result");
  const isGood = read(file).trim() === "passed";
  if (!isGood || step === "tests") console.log(`\n=== ${step}\n${read(`${step}.log`)}`);
  // Jest's own failures are counted above, unless a suite could not even start.
  if (step === "tests" && (isGood || jest?.numFailedTests)) continue;
  if (isGood) passed++;
  else failed++;
}

console.log(`${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ""}`);
process.exitCode = failed > 0 || !jest?.numPassedTests ? 1 : 0;
