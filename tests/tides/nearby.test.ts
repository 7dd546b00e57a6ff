import { stationsNear } from "@/tides/nearby";

test("a current meter is listed once, at its shallowest depth", () => {
  const at = { lat: 37.8, lon: -122.4 };
  const stations = [
    { ...at, kind: "current", name: "Reach (depth 45 ft), California Current" },
    { ...at, kind: "current", name: "Reach (depth 9 ft), California Current" },
    { ...at, kind: "height", name: "Reach" },
    { ...at, lat: 37.9, kind: "current", name: "Point (depth 60 ft), California Current" },
  ];
  expect(stationsNear(stations, at)).toEqual(stations.slice(1));
});
