// Parameters from the EPSG dataset of the IOGP, as PROJ strings.

const WGS84 = "+datum=WGS84";
/** The modern datums that lie within two metres of WGS 84. */
const GRS80 = "+ellps=GRS80 +towgs84=0,0,0";
const WGS72 = "+ellps=WGS72 +towgs84=0,0,4.5,0,0,0.554,0.2263";
const ED50 = "+ellps=intl +towgs84=-87,-98,-121";
const OSGB36 = "+ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489";
const WEB_MERCATOR = "+proj=merc +a=6378137 +b=6378137 +nadgrids=@null";

/** NAD27 is left out: without its shift grids it is up to 200 m wrong, by region. */
const DATUMS: Record<number, string> = {
  4326: WGS84,
  4322: WGS72,
  4230: ED50,
  4277: OSGB36,
  ...Object.fromEntries(
    [4269, 4258, 4283, 7844, 4167, 4171, 4617, 4152, 6318, 4619, 4674, 4612, 6668].map((code) => [
      code,
      GRS80,
    ]),
  ),
};

const UTM_SERIES: [zoneZero: number, first: number, last: number, rest: string][] = [
  [32600, 1, 60, WGS84],
  [32700, 1, 60, `+south ${WGS84}`],
  [32200, 1, 60, WGS72],
  [32300, 1, 60, `+south ${WGS72}`],
  [26900, 1, 23, GRS80],
  [6329, 1, 19, GRS80],
  [25800, 28, 37, GRS80],
  [23000, 28, 38, ED50],
  [28300, 48, 58, `+south ${GRS80}`],
  [7800, 46, 59, `+south ${GRS80}`],
  [31954, 11, 22, GRS80],
  [31960, 17, 25, `+south ${GRS80}`],
];

const GRIDS: Record<number, string> = {
  3857: WEB_MERCATOR,
  3785: WEB_MERCATOR,
  900913: WEB_MERCATOR,
  3395: `+proj=merc ${WGS84}`,
  3832: `+proj=merc +lon_0=150 ${WGS84}`,
  3994: `+proj=merc +lat_ts=-41 +lon_0=100 ${WGS84}`,
  27700: `+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 ${OSGB36}`,
  2157: `+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=0.99982 +x_0=600000 +y_0=750000 ${GRS80}`,
  2193: `+proj=tmerc +lat_0=0 +lon_0=173 +k=0.9996 +x_0=1600000 +y_0=10000000 ${GRS80}`,
  2154: `+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 ${GRS80}`,
  3006: `+proj=utm +zone=33 ${GRS80}`,
  3067: `+proj=utm +zone=35 ${GRS80}`,
  3035: `+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 ${GRS80}`,
  3413: `+proj=stere +lat_0=90 +lat_ts=70 +lon_0=-45 ${WGS84}`,
  3031: `+proj=stere +lat_0=-90 +lat_ts=-71 +lon_0=0 ${WGS84}`,
};

/** The ellipsoid and shift of a geographic system, to go after a projection's own parameters. */
export const epsgDatum = (code: number): string | undefined => DATUMS[code];

export function epsgDefinition(code: number): string | undefined {
  if (DATUMS[code]) return `+proj=longlat ${DATUMS[code]}`;
  for (const [zoneZero, first, last, rest] of UTM_SERIES) {
    const zone = code - zoneZero;
    if (zone >= first && zone <= last) return `+proj=utm +zone=${zone} ${rest}`;
  }
  // Without a false origin proj4 gives NaN for some projections.
  const grid = GRIDS[code];
  return grid && (grid.includes("x_0") ? grid : `${grid} +x_0=0 +y_0=0`);
}
