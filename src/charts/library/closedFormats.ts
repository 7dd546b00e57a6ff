/** Their content is scrambled, so they are known by name. */
const CLOSED_FORMATS: [name: RegExp, message: string][] = [
  [
    /\.(oesenc|oesu|oernc)$/i,
    "These are o-charts (oeSENC), which are encrypted for OpenCPN. Fairlead does not read them.",
  ],
  [
    /(^|\/)(cm93(obj|attr)\.dic|\d{8}\/[a-gz]\/\w\d{7}\.[a-gz]|\d{8}\.[a-gz])$/i,
    "These are CM93 charts, a closed format that Fairlead does not read. Use S-57 charts instead.",
  ],
];

/** Why a chart file of this name can never be read, if that is so. */
export function closedFormatOf(name: string): string | undefined {
  return CLOSED_FORMATS.find(([pattern]) => pattern.test(name))?.[1];
}
