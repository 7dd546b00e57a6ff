/** Only a browser has a page to colour. See the web twin. */
export function usePageColors(): void {}
