import { proxy, snapshot } from "valtio/vanilla";

// On a phone, `Object.keys` can throw on a `useSnapshot` result whose snapshot is not extensible,
// as it was up to Valtio 2.3.1. Node would not show it, so this guards a change of version.
test("Valtio leaves its snapshots extensible", () => {
  const seen = snapshot(proxy({ layers: { wind: true }, files: [] }));
  expect([seen, seen.layers, seen.files].map(Object.isExtensible)).toEqual([true, true, true]);
});
