import { showAnchorage } from "@/anchor/showAnchorage";
import { anchorWatch } from "@/anchor/store";
import { travel } from "@/geo/sphere";
import { Projection } from "@/map/camera";
import { mapView } from "@/map/store";
import { boatData } from "@/position/store";

const anchor = { lat: 38.9775, lon: -76.48 };

test.each([
  ["armed", true],
  ["off", false],
])("with the watch %s, a boat a mile off is in view: %s", (state, isInView) => {
  mapView.size = { width: 390, height: 844 };
  Object.assign(anchorWatch, { anchor, radiusM: 50, state });
  boatData.fix = travel(anchor, 90, 1852);
  showAnchorage();
  const view = new Projection(mapView.move.camera, mapView.size);
  expect(view.holds(view.toScreen(anchor))).toBe(true);
  expect(view.holds(view.toScreen(boatData.fix))).toBe(isInView);
});
