/** One `<chart>` of a catalogue. */
export const chartXml = (id, url, { title = id, date = "2024-01-01T00:00:00Z", more = "" } = {}) =>
  `<chart><number>${id}</number><title>${title}</title><zipfile_location>${url}</zipfile_location>` +
  `<zipfile_datetime_iso8601>${date}</zipfile_datetime_iso8601>${more}</chart>`;

export const catalogueXml = (...entries) =>
  `<?xml version="1.0"?>\n<RncProductCatalog><Header><title>Ports</title></Header>\n` +
  `${entries.join("\n")}\n</RncProductCatalog>`;

/** An outline from latitude and longitude pairs. */
export const outlineXml = (...points) =>
  `<cov><panel>${points.map(([lat, lon]) => `<vertex><lat>${lat}</lat><long>${lon}</long></vertex>`).join("")}</panel></cov>`;
