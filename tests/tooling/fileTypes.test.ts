import config from "../../app.config";

test.each([
  ["PERMIT.TXT", "public.plain-text", "text/plain"],
  ["a GRIB file", "org.fairlead.app.grib", "application/octet-stream"],
  ["a zip", "public.zip-archive", "application/zip"],
  ["a zip mailed from Windows", "public.zip-archive", "application/x-zip-compressed"],
])("both phones offer to open %s", (_, appleType, mimeType) => {
  expect(config.ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(appleType);
  expect(config.android.intentFilters[0].data).toContainEqual({ scheme: "content", mimeType });
});
