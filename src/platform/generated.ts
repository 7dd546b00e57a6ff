import path from "node:path";

/** A file that the build makes. The bundled command lies two folders deep, as this file does. */
export const generatedPath = (name: string) => path.join(__dirname, "../../generated", name);
