// Prints, as JSON, each command's time and peak memory on its usual input and on ten times that.
// An argument picks commands by the start of their names.
import { spawn } from "node:child_process";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";

import { casesAt } from "@tests/measure/commands/cases";
import { inputMaker } from "@tests/measure/commands/inputs";
import { corpusRoot, root } from "../../../bench/harness/nodeHost";
import { bin } from "../../../package.json";

// Linux's own figure, since `maxRSS` starts from the parent's.
const TELL_PEAK = `
const { readFileSync, writeSync } = require("node:fs");
process.on("exit", () => writeSync(3, /VmHWM:\\s*(\\d+)/.exec(readFileSync("/proc/self/status"))[1]));`;

const folder = mkdtempSync(path.join(tmpdir(), "fairlead-commands-"));
const preload = path.join(folder, "peak.cjs");
/** Takes what `nmea replay` sends. */
const listener = createSocket("udp4").unref();

async function run(args: string[], cwd: string) {
  const startMs = performance.now();
  const child = spawn(process.execPath, ["-r", preload, path.join(root, bin.fairlead), ...args], {
    cwd,
    stdio: ["ignore", "ignore", "pipe", "pipe"],
  });
  const [[status], errors, peakKb] = await Promise.all([
    once(child, "exit"),
    text(child.stderr),
    text(child.stdio[3]),
  ]);
  if (status !== 0) throw new Error(`fairlead ${args.join(" ")}: ${errors}`);
  return { ms: performance.now() - startMs, peakMb: Number(peakKb) / 1024 };
}

/** Gives a function that runs the nth case, or gives nothing if its input cannot be made. */
function runnerAt(times: number, cases) {
  const cwd = path.join(folder, `${times}`);
  const make = inputMaker(cwd, times);
  symlinkSync(corpusRoot, path.join(cwd, "corpus"), "junction");
  return (n: number) => {
    const args = cases[n][1].split(" ");
    return args.every((word) => make(word.split("=").pop())) && run(args, cwd);
  };
}

async function main(prefix = "") {
  writeFileSync(preload, TELL_PEAK);
  await once(listener.bind(0, "127.0.0.1"), "listening");
  const { port } = listener.address();
  const [usual, tenfold] = [1, 10].map((times) => runnerAt(times, casesAt(times, port)));
  const figures = {};
  for (const [n, [name]] of casesAt(1, port).entries()) {
    if (!name.startsWith(prefix)) continue;
    // Back to back, so that a change in the machine's speed falls on both.
    const both = [await usual(n), await tenfold(n)];
    if (both.every(Boolean)) figures[name] = both;
    else console.error(`${name}: a program that makes its input is missing.`);
  }
  console.log(JSON.stringify(figures));
}

void main(process.argv[2]).finally(() => rmSync(folder, { recursive: true }));
