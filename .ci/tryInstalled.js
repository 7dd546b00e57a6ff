// Uses an installed `fairlead` as a sailor would, in the current folder: node tryInstalled.js BIN
const assert = require("node:assert/strict");
const { execFileSync, spawn } = require("node:child_process");
const { once } = require("node:events");
const { existsSync, writeFileSync } = require("node:fs");
const { version } = require("../package.json");

const bin = process.argv[2];
const run = (line) => execFileSync(bin, line.split(" "), { encoding: "utf8" });

async function sail(url) {
  let token = "";
  async function ask(path, body) {
    const headers = { "Content-Type": "application/json", ...(token && { Authorization: token }) };
    const post = body && { method: "POST", body: JSON.stringify(body) };
    const reply = await fetch(url + path, { headers, ...post });
    assert.ok(reply.ok, `${path}: ${reply.status}`);
    return reply;
  }
  const api = async (path, body) => (await ask(`/api${path}`, body)).json();

  const page = await (await ask("/")).text();
  await (await ask(/src="([^"]+\.js)"/.exec(page)[1])).arrayBuffer();
  await api("/openapi.json");
  // These need the embedded database's own files, and the tide stations.
  token = `Bearer ${(await api("/session/local", { platformLabel: "CI" })).token}`;
  await api("/entitlements/verify", { store: "local" });
  const { stations } = await api("/tides?lat=48.38&lon=-4.49");
  await api(`/tides/${encodeURIComponent(stations[0].id)}`);

  const area = { bbox: [43, -12, 51, 0], resolution: 0.5, step: 6, params: ["wind"], days: 3 };
  const sample = await ask("/api/grib/request", { model: "sample", ...area });
  writeFileSync("sample.grb2", Buffer.from(await sample.arrayBuffer()));
  writeFileSync("boat.pol", "TWA\\TWS\t6\t20\n40\t4\t6\n90\t6\t8\n170\t4\t8\n");
  const [departure] = /\d{4}-\d\d-\d\dT\S+Z/.exec(/Valid.*/.exec(run("grib info sample.grb2")));
  const ends = `--from=48.2,-5.3 --to=47.1,-3.4 --departure=${departure}`;
  run(`route --grib=sample.grb2 --polar=boat.pol ${ends} --gpx=route.gpx`);
  run("chart render --at=48,-5 --zoom=7 --size=200x200 --grib=sample.grb2 --out=chart.png");
  assert.ok(existsSync("route.gpx") && existsSync("chart.png"));
}

async function main() {
  assert.equal(run("--version").trim(), version);
  const env = { ...process.env, FAIRLEAD_DATA_DIR: "data" };
  const launcher = spawn(bin, ["--port=0"], { env, stdio: ["ignore", "pipe", "inherit"] });
  const closed = once(launcher, "close");
  try {
    const [greeting] = await Promise.race([once(launcher.stdout, "data"), closed]);
    await sail(/http:\S+/.exec(greeting)[0]);
  } finally {
    launcher.kill("SIGINT");
  }
  assert.deepEqual(await closed, [0, null]);
  assert.ok(!existsSync("data/database.pid"));
}

void main();
