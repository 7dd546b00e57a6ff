import { crsFromProj } from "@/charts/crs";
import { onDatum } from "@/charts/datum";
import { datumNamed, epsgSystem } from "@/charts/epsg";
import { placeByWkt } from "@/charts/wkt";
import { distanceM } from "@/geo/sphere";

function placed(code, x, y) {
  const { projection, datum } = epsgSystem(code);
  return onDatum(crsFromProj(`${projection} ${datum.ellipsoid}`), datum, { x, y });
}

// From GDAL's gdaltransform.
test.each([
  [32619, 43, -70.7, 361434, 4762217],
  [32760, -36.8, 174.8, 303727, 5925056],
  [26918, 37, -76, 411023, 4095340],
  [6347, 37, -76, 411023, 4095340],
  [25832, 55, 10, 563967, 6095249],
  [23030, 45, -2, 578917, 4983648],
  [28356, -33.8, 151.2, 333375, 6258563],
  [7856, -33.8, 151.2, 333375, 6258563],
  [31972, 10, -75, 500000, 1105412],
  [31983, -23, -44, 602485, 7456131],
  [3857, 50, -4, -445278, 6446276],
  [3395, 50, -4, -445278, 6413525],
  [3832, -17, -179, 3450904, -1908339],
  [3994, -41, 174, 6226004, -3767132],
  [27700, 50.7, -1.3, 449532, 89162],
  [2157, 53, -9, 532876, 694832],
  [2193, -41, 174, 1684102, 5460761],
  [2154, 47.5, -2.8, 263750, 6727100],
  [3006, 59, 18, 672320, 6543920],
  [3067, 60, 24, 332705, 6655205],
  [3035, 55, 12, 4449020, 3545614],
  [3413, 75, -20, 690507, -1480798],
  [3031, -65, -64, -2479325, 1209248],
  [2249, 42.3, -71, 791431, 2934744],
  [26710, 37.8, -122.4, 552915, 4183602],
  [26705, 59.6, -151.5, 584792, 6607686],
  [27200, -36.8, 174.8, 2671030, 6487494],
  [28992, 52.9, 4.8, 115488, 546037],
  [2100, 37.9, 23.6, 464684, 4194507],
  [27572, 48.3, -4.5, 93311, 2388832],
  // EPSG gives these no plain Helmert shift, or none of known accuracy.
  [4162, 35.1, 129, 129.002255, 35.09691],
  [4600, 18.2, -63.1, -63.101222, 18.205],
  [4646, -11.7, 43.25, 43.240541, -11.696504],
  [6990, 32.8, 34.9, 34.899293, 32.799634],
])("EPSG:%d is right to 5 m", (code, lat, lon, x, y) => {
  const { crs } = placed(code, x, y);
  expect(distanceM(crs.inverse(x, y), { lat, lon })).toBeLessThan(5);
  const point = crs.forward(lat, lon);
  expect(Math.hypot(point.x - x, point.y - y)).toBeLessThan(5);
  expect(crs.inverse(point.x, point.y)).toEqual({
    lat: expect.closeTo(lat, 5),
    lon: expect.closeTo(lon, 5),
  });
});

// prettier-ignore
test.each([
  ["Esri's Mercator with a parallel", -41, 174, 6226004, -3767132,
    'PROJCS["WGS_1984_Mercator_41",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],' +
    'UNIT["Degree",0.0174532925199433]],PROJECTION["Mercator"],PARAMETER["False_Easting",0.0],PARAMETER["False_Northing",0.0],' +
    'PARAMETER["Central_Meridian",100.0],PARAMETER["Standard_Parallel_1",-41.0],UNIT["Meter",1.0]]'],
  ["Esri's north polar grid", 75, -20, 690507, -1480798,
    'PROJCS["WGS_1984_NSIDC_Sea_Ice_Polar_Stereographic_North",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
    'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Stereographic_North_Pole"],PARAMETER["False_Easting",0.0],' +
    'PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-45.0],PARAMETER["Standard_Parallel_1",70.0],UNIT["Meter",1.0]]'],
  ["an old datum on a modern ellipsoid", 37.9, 23.6, 464684, 4194507,
    'PROJCS["Greek_Grid",GEOGCS["GCS_GGRS_1987",DATUM["D_GGRS_1987",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],' +
    'UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],' +
    'PARAMETER["Central_Meridian",24.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]'],
  ["Esri's New Zealand grid", -36.8, 174.8, 2671030, 6487494,
    'PROJCS["GD_1949_New_Zealand_Map_Grid",GEOGCS["GCS_New_Zealand_1949",DATUM["D_New_Zealand_1949",SPHEROID["International_1924",6378388.0,297.0]],' +
    'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["New_Zealand_Map_Grid"],PARAMETER["False_Easting",2510000.0],' +
    'PARAMETER["False_Northing",6023150.0],PARAMETER["Longitude_Of_Origin",173.0],PARAMETER["Latitude_Of_Origin",-41.0],UNIT["Meter",1.0]]'],
  ["Esri's equidistant cylinder", 45, 10, 1113195, 5009377,
    'PROJCS["WGS_1984_World_Equidistant_Cylindrical",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
    'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Equidistant_Cylindrical"],PARAMETER["False_Easting",0.0],' +
    'PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",0.0],PARAMETER["Standard_Parallel_1",0.0],UNIT["Meter",1.0]]'],
  ["a grid in grads from Paris", 49.639923, 1.679238, 552532, 215776,
    '' +
    'PROJCS["Lambert Nord",GEOGCS["NTF (Paris)",DATUM["Nouvelle_Triangulation_Francaise_Paris",SPHEROID["Clarke 1880 (IGN)",6378249.2,293.466021293627]],' +
    'PRIMEM["Paris",2.33722917],UNIT["grad",0.0157079632679489]],PROJECTION["Lambert_Conformal_Conic_1SP"],PARAMETER["latitude_of_origin",55],' +
    'PARAMETER["central_meridian",0],PARAMETER["scale_factor",0.999877341],PARAMETER["false_easting",600000],PARAMETER["false_northing",200000],' +
    'UNIT["metre",1]]'],
  ["an old datum with a shift of nothing", 49.639923, 1.679238, 1.679984, 49.639996,
    'GEOGCS["NTF",DATUM["Nouvelle_Triangulation_Francaise",SPHEROID["Clarke 1880 (IGN)",6378249.2,293.466021293627],TOWGS84[0,0,0,0,0,0,0]],' +
    'PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]'],
  ["WKT 2", 52.9, 4.8, 115488, 546037, 'PROJCRS["RD New",ID["EPSG",28992]]'],
])("%s is right to 5 m", (_, lat, lon, x, y, wkt) => {
  const { crs, warning } = placeByWkt(wkt, { x, y });
  expect(distanceM(crs.inverse(x, y), { lat, lon })).toBeLessThan(5);
  expect(warning).toBeNull();
});

test.each([
  ["nonsense", /nonsense/],
  ['PROJCRS["Own"]', /WKT 2/],
  ['PROJCS["Lo15",PROJECTION["Transverse_Mercator_South_Orientated"]]', /south-up/],
  ['PROJCS["Krovak",PROJECTION["Krovak"],AXIS["Southing",SOUTH],AXIS["Westing",WEST]]', /south-up/],
  ['PROJCS["World",PROJECTION["Miller_Cylindrical"]]', /Miller/],
])("%s is refused with its cause", (wkt, cause) => {
  expect(() => placeByWkt(wkt, { x: 0, y: 0 })).toThrow(cause);
});

test("an old datum is shifted only where it is used, and says how well", () => {
  expect(placed(26710, 552900, 4183600).warning).toMatch(/NAD27.*30 m/);
  expect(() => placed(4267, 10, 55)).toThrow(/NAD27, has no known shift/);
});

test("a bound takes in the published shifts that contradict the chosen one", () => {
  const boundM = (...where) => Number(/up to (\d+) m/.exec(placed(...where).warning)[1]);
  // Two shifts for Thailand each claim a few metres, and are 187 m apart.
  expect(boundM(4240, 100.8, 13)).toBeGreaterThan(187);
  // At sea among the Marquesas, whose islands' shifts are 149 m apart.
  expect(boundM(4630, -139.2, -9.1)).toBeGreaterThan(149);
  expect(placed(4230, -1, 50).warning).toBeNull();
});

test.each([
  ["North American Datum of 1927", "NAD27"],
  ["NAD 27 (CONUS)", "NAD27"],
  ["EUROPEAN 1950", "ED50"],
  ["ED-50", "ED50"],
  ["D_OSGB_1936", "OSGB36"],
  ["WGS72", "WGS 72"],
  ["LOCAL", undefined],
  ["", undefined],
])("the datum %j is %s", (written, name) => {
  expect(datumNamed(written)?.name).toBe(name);
});
