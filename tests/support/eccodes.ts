import { execFileSync, spawnSync } from "node:child_process";
import path from "node:path";

const PYTHON = "/usr/bin/python3";

const hasEccodes = spawnSync(PYTHON, ["-c", "import eccodes"]).status === 0;

/** A suite that needs ecCodes. Without it the body never runs and one skip is reported. */
export function describeEccodes(name, body) {
  if (hasEccodes) describe(name, body);
  else test.skip(`${name} (needs ecCodes)`, () => {});
}

/**
 * Has ecCodes pack a made-up field for each recipe (see eccodes_pack.py), or take a `message` in
 * base 64, and read it back. Gives the message, its packing, and its values in file order.
 */
export function packWithEccodes(recipes) {
  const script = path.join(__dirname, "eccodes_pack.py");
  const options = { input: JSON.stringify(recipes), maxBuffer: 2 ** 28 };
  const decode = (text) => new Uint8Array(Buffer.from(text, "base64"));
  return JSON.parse(execFileSync(PYTHON, [script], options).toString()).map((made) => ({
    packing: made.packing,
    bytes: decode(made.message),
    values: new Float64Array(decode(made.values).buffer),
  }));
}
