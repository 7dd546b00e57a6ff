import path from "node:path";
import { packageRoot } from "@/platform/packageRoot";

/** Where the web build is written, served and tested. */
export function webFolder(): string {
  return path.resolve(process.env.FAIRLEAD_WEB_DIR || path.join(packageRoot, "dist/web"));
}

/** Expo puts a hash of a file's content in its name, so such a file never changes. */
export function isHashedName(name: string): boolean {
  return /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/.test(name);
}
