// `npm install --global` from a git address prepares its temporary clone with a second global
// install. That one sets the real package's folder aside and links the clone in its place, so the
// command would be gone with the clone. This runs inside it, and puts the folder back.
const fs = require("node:fs");
const path = require("node:path");

function undoGlobalLink(root, name, env = process.env) {
  if (env.npm_config_global !== "true" || !env._PACOTE_NO_PREPARE_) return;
  const lib = process.platform === "win32" ? "" : "lib";
  const folder = path.join(env.npm_config_global_prefix, lib, "node_modules");
  const link = path.join(folder, name);
  if (!fs.lstatSync(link, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  if (fs.realpathSync(link) !== fs.realpathSync(root)) return;

  fs.unlinkSync(link);
  const aside = fs.readdirSync(folder).find((entry) => entry.startsWith(`.${name}-`));
  if (aside) fs.renameSync(path.join(folder, aside), link);
  else fs.mkdirSync(link);
  // Dependencies that were unpacked meanwhile went through the link.
  const strays = path.join(root, "node_modules");
  if (!fs.existsSync(strays)) return;
  fs.cpSync(strays, path.join(link, "node_modules"), { recursive: true });
  fs.rmSync(strays, { recursive: true });
}

module.exports = { undoGlobalLink };
