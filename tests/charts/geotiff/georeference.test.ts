import { geoKeysOf } from "@/charts/geotiff/geoKeys";
import { systemOf } from "@/charts/geotiff/system";
import { sheetOf } from "@/charts/raster/outline";
import { distanceM } from "@/geo/sphere";

import { bytesOf, gdal, open, write } from "./gdal";

const PIXELS = [
  [0, 0],
  [200, 100],
  [70, 30],
];
gdal("gdal_create -outsize 200 100 blank.tif");

async function expectPlacedAsByGdal(withinM = 0.05) {
  const image = await open(bytesOf("out.tif"));
  const input = PIXELS.map((pixel) => `${pixel.join(" ")}\n`).join("");
  const lines = gdal("gdaltransform -t_srs EPSG:4326 out.tif", [], input).trim().split("\n");
  PIXELS.forEach(([x, y], i) => {
    const [lon, lat] = lines[i].split(" ").map(Number);
    expect(distanceM(image.toPlace(x, y), { lat, lon })).toBeLessThan(withinM);
    const pixel = image.toPixel(lat, lon + 360);
    expect(Math.hypot(pixel.x - x, pixel.y - y)).toBeLessThan(0.01);
  });
  return image;
}

const NEAR = "-a_ullr 410000 120000 430000 110000";
const own = (text) => `+proj=${text} +datum=WGS84`;

test.each([
  ["EPSG:32631", `${NEAR} -mo AREA_OR_POINT=Point`],
  ["EPSG:3857", "-a_ullr 20000000 -1900000 20100000 -1950000"],
  ["EPSG:3857", `${NEAR} -co GEOTIFF_KEYS_FLAVOR=ESRI_PE`],
  ["EPSG:4326", "-a_ullr 179 -16 181 -17"],
  ["EPSG:4326", "-a_ullr 200 20 202 21"],
  [own("merc +lat_ts=41 +lon_0=-70"), NEAR],
  [own("merc +k=0.9 +lon_0=100 +x_0=3000"), NEAR],
  [own("tmerc +lat_0=40 +lon_0=-74 +k=0.9999 +x_0=150000 +units=us-ft"), NEAR],
  [own("lcc +lat_0=41 +lon_0=-71 +lat_1=41.7 +lat_2=42.7 +x_0=200000 +y_0=750000"), NEAR],
  [own("lcc +lat_0=46 +lat_1=46 +lon_0=2 +k_0=0.9998"), NEAR],
  [own("poly +lat_0=42 +lon_0=-83"), NEAR],
  [own("aea +lat_0=50 +lon_0=-154 +lat_1=55 +lat_2=65"), NEAR],
  [own("eqc +lat_ts=30 +lon_0=10"), "-a_ullr 410000 5000000 430000 4990000"],
  ["EPSG:2249", "-a_ullr 770000 2960000 780000 2955000"],
  ["EPSG:27572", "-a_ullr 330000 2130000 332000 2129000"],
  [own("laea +lat_0=52 +lon_0=11"), NEAR],
  [own("stere +lat_0=-90 +lat_ts=-65 +lon_0=20"), NEAR],
  [own("stere +lat_0=90 +k=0.994 +lon_0=20"), NEAR],
  [own("sterea +lat_0=52 +lon_0=5 +k=0.9999"), NEAR],
  [
    "+proj=utm +zone=23 +south +ellps=intl +towgs84=-206,172,-6",
    "-a_ullr 410000 7500000 430000 7490000",
  ],
  ["+proj=longlat +ellps=bessel +towgs84=565,50,465,-0.4,0.3,-1.9,4", "-a_ullr 4 53 5 52"],
])("places %s %s as GDAL does", async (system, options) => {
  gdal(`gdal_translate ${options} blank.tif out.tif`, ["-a_srs", system]);
  expect((await expectPlacedAsByGdal()).warnings).toEqual([]);
});

test("takes feet from a citation of ERDAS IMAGINE", () => {
  const geoText = Buffer.from("IMAGINE GeoTIFF Support\nUnits = international_feet\n|");
  const keys = geoKeysOf({ geoText, geoKeys: Uint16Array.of(1, 1, 0, 1, 3072, 0, 1, 2838) });
  const [x, y] = [7656814, 714289.5];
  expect(systemOf(keys, { x, y }).crs.inverse(x, y)).toEqual({
    lat: expect.closeTo(45.60617, 4),
    lon: expect.closeTo(-122.63092, 4),
  });
});

test("a picture round a pole covers the pole", async () => {
  gdal("gdal_translate -a_srs EPSG:3413 -a_ullr -1e6 1e6 1e6 -1e6 blank.tif out.tif");
  const { bbox } = sheetOf(await open(bytesOf("out.tif")));
  expect(bbox).toEqual([expect.closeTo(77, 1), -180, 90, 180]);
});

test("follows a rotated transformation matrix", async () => {
  write(
    "turned.vrt",
    `<VRTDataset rasterXSize="200" rasterYSize="100"><SRS>EPSG:32631</SRS>
     <GeoTransform>400000,8,6,5000000,6,-8</GeoTransform><VRTRasterBand dataType="Byte" band="1"/></VRTDataset>`,
  );
  gdal("gdal_translate turned.vrt out.tif");
  await expectPlacedAsByGdal();
});

const tied = (system, points) => {
  gdal(
    `gdal_translate -a_srs ${system} ${points.map((point) => `-gcp ${point}`).join(" ")} blank.tif out.tif`,
  );
  return open(bytesOf("out.tif"));
};

test("fits tie points, and warns when they disagree", async () => {
  const points = ["0 0 400000 5000000", "200 0 401600 5001200", "0 100 400600 4999200"];
  await tied("EPSG:32631", points);
  await expectPlacedAsByGdal();
  const poor = await tied("EPSG:32631", [...points, "200 100 402900 5000400"]);
  expect(poor.warnings).toEqual([expect.stringContaining("fit poorly")]);
  await expect(tied("EPSG:4326", ["0 0 1 1", "1 1 2 2", "2 2 3 3"])).rejects.toThrow("one line");
});

test("finds that a scan tied in degrees across 180 is a Mercator", async () => {
  const image = await tied("EPSG:4326", [
    "0 0 170 70",
    "200 0 -170 70",
    "0 100 170 40",
    "200 100 -170 40",
    "100 50 180 57.99",
  ]);
  expect(image.warnings).toEqual([]);
  expect(image.toPixel(57.99, -175)).toEqual({
    x: expect.closeTo(150, 1),
    y: expect.closeTo(50, 0),
  });
});

test.each([
  [-100, 120, 10],
  [100, -40, -150],
])("a scan tied from %d to %d has %d in its middle", async (west, east, middle) => {
  const corners = [
    `0 0 ${west} 40`,
    `200 0 ${east} 40`,
    `0 100 ${west} -40`,
    `200 100 ${east} -40`,
  ];
  const image = await tied("EPSG:4326", corners);
  expect(image.toPlace(100, 50).lon).toBeCloseTo(middle);
});

test("never guesses a coordinate system in silence", async () => {
  const placed = (system) => {
    gdal(`gdal_translate ${NEAR} blank.tif out.tif`, system ? ["-a_srs", system] : []);
    return open(bytesOf("out.tif"));
  };
  await expect(placed("")).rejects.toThrow("names no coordinate system");
  await expect(placed("EPSG:4326")).rejects.toThrow("degrees");
  await expect(placed("EPSG:8441")).rejects.toThrow("EPSG:8441");
  expect((await placed("+proj=merc +ellps=intl")).warnings).toEqual([
    expect.stringContaining("datum is unknown"),
  ]);
});
