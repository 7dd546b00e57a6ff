/** How far out from its first zoom a file still draws, with 4 ** this of its tiles to one shown. */
export const UNDERZOOM_LEVELS = { pictures: 5, vector: 3 };
