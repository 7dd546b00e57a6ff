import path from "node:path";

/** The package's folder, on Node only. The bundled command is two folders deep, like this file. */
export const packageRoot = path.resolve(__dirname, "../..");
