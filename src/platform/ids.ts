/** A random UUID. Node and browsers share this version. */
export function newId(): string {
  return crypto.randomUUID();
}
