// Parts of a file's path as imports and archives give it, with "/" on every platform.

export const baseName = (name: string) => name.slice(name.lastIndexOf("/") + 1);

/** With its last "/", or empty. */
export const folderOf = (name: string) => name.slice(0, name.lastIndexOf("/") + 1);
