import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import type { Correction, HarmonicModel, TideStation } from "@/tides/engine/station";
import {
  correction,
  directionOf,
  isPosition,
  knownName,
  levelUnit,
  type OnSkipped,
} from "@/tides/formats/fields";
import { readTcdHeader, type TcdHeader } from "@/tides/formats/tcdHeader";

const NO_TIME = 2560;

type TcdRecord = ReturnType<ReturnType<typeof recordReader>>;

/** Reads XTide's binary database, version 2. */
export function* readTcd(bytes: Uint8Array, onSkipped: OnSkipped): Job<TideStation[]> {
  const header = readTcdHeader(bytes);
  const count = header.number("NUMBER OF RECORDS", 0);
  const readRecord = recordReader(header);
  const records: TcdRecord[] = [];
  for (let i = 0; i < count; i++) {
    if (i % 64 === 0) yield i / count;
    records.push(readRecord());
  }
  const stations: TideStation[] = [];
  for (let i = 0; i < count; i++) {
    if (i % 512 === 0) yield;
    const station = stationOf(records, i);
    if (typeof station === "string") onSkipped(records[i].place.name, station);
    else stations.push(station);
  }
  return stations;
}

/** The station, or why it cannot be used. */
function stationOf(records: TcdRecord[], index: number): TideStation | string {
  const { place, unit, offsets, referenceIndex } = records[index];
  if (!isPosition(place.lat, place.lon)) return "its position is impossible";
  const base: TcdRecord | undefined = records[offsets ? referenceIndex : index];
  if (!base?.constants) return "its reference station is missing";
  if (!base.unit) return "its unit is unknown";
  const { kind } = base.unit;
  const { datum, model } = base.constants;
  // Spelt out, since spreading objects is slow on Hermes.
  const { name, code, lat, lon, timeZone, floodDeg, ebbDeg } = place;
  const station: TideStation = {
    id: String(index),
    name,
    code,
    lat,
    lon,
    timeZone,
    floodDeg,
    ebbDeg,
    kind,
    datum: kind === "height" ? datum : null,
    model,
  };
  if (!offsets) return station;
  if (unit && unit.kind !== kind) return "its unit does not suit its reference station";
  const { scale } = unit ?? base.unit;
  const scaled = (given: Correction) =>
    correction(given.minutes, given.multiply, given.add * scale);
  const [max, min] = [scaled(offsets.max), scaled(offsets.min)];
  const { floodBeginsMinutes, ebbBeginsMinutes } = offsets;
  station.model = {
    type: "offset",
    reference: model,
    max,
    min,
    floodBeginsMinutes,
    ebbBeginsMinutes,
  };
  return station;
}

function recordReader(header: TcdHeader) {
  const { bits, width, table } = header;
  const field = (name: string, { signed = false, scaled = false } = {}) => {
    const wide = width(name);
    const scale = scaled ? header.number(`${name} SCALE`) : 1;
    return signed ? () => bits.signed(wide) / scale : () => bits.unsigned(wide) / scale;
  };
  const real = { signed: true, scaled: true };
  const [size, type, zone] = ["RECORD SIZE", "RECORD TYPE", "TZFILE"].map((name) => field(name));
  const [country, restriction, legalese] = ["COUNTRY", "RESTRICTION", "LEGALESE"].map((name) =>
    field(name),
  );
  const [date, months, confidence] = ["DATE", "MONTHS ON STATION", "CONFIDENCE VALUE"].map((name) =>
    field(name),
  );
  const [directionUnit, direction, level] = ["DIRECTION UNIT", "DIRECTION", "LEVEL UNIT"].map(
    (name) => field(name),
  );
  const [datum, constituent] = ["DATUM", "CONSTITUENT"].map((name) => field(name));
  const [latitude, longitude, mean, add] = [
    "LATITUDE",
    "LONGITUDE",
    "DATUM OFFSET",
    "LEVEL ADD",
  ].map((name) => field(name, real));
  const [amplitude, epoch, multiply] = ["AMPLITUDE", "EPOCH", "LEVEL MULTIPLY"].map((name) =>
    field(name, { scaled: true }),
  );
  const [station, clock] = ["STATION", "TIME"].map((name) => field(name, { signed: true }));

  const minutes = () => {
    const time = clock();
    return time === NO_TIME ? null : Math.trunc(time / 100) * 60 + (time % 100);
  };
  const readCorrection = () => {
    const [shift, added] = [minutes() ?? 0, add()];
    return correction(shift, multiply(), added);
  };
  const readConstants = (scale: number, isSquared: boolean) => {
    const meanLevel = mean() * scale;
    const datumName = knownName(header.datumName(datum()));
    const zoneMinutes = minutes() ?? 0;
    for (const skip of [date, months, date, confidence]) skip();
    const terms: number[] = [];
    for (let left = constituent(); left > 0; left--) {
      const index = constituent();
      if (index >= table.speedsDegPerHour.length) throw damaged("names an unknown constituent");
      terms.push(index, amplitude() * scale, epoch());
    }
    const model: HarmonicModel = {
      type: "harmonic",
      table,
      zoneMinutes,
      mean: meanLevel,
      isSquared,
      terms,
    };
    return { datum: datumName, model };
  };
  const readOffsets = () => ({
    min: readCorrection(),
    max: readCorrection(),
    floodBeginsMinutes: minutes(),
    ebbBeginsMinutes: minutes(),
  });

  const units = new Map<number, ReturnType<typeof levelUnit>>();
  const sizeBytes = Math.ceil(width("RECORD SIZE") / 8);
  let at = header.recordsAt;
  return () => {
    bits.seek(at, sizeBytes);
    const length = size();
    bits.seek(at, length);
    at += length;
    size();
    const recordType = type();
    if (recordType !== 1 && recordType !== 2) throw damaged("is of an unknown type");
    const lat = latitude();
    const lon = longitude();
    const timeZone = knownName(header.zoneName(zone()));
    const name = bits.text();
    const referenceIndex = station();
    country();
    bits.skipText(); // source
    restriction();
    bits.skipText(); // comments
    bits.skipText(); // notes
    legalese();
    bits.skipText(); // who issued the code
    const code = bits.text() || null;
    date();
    bits.skipText(); // extra fields
    directionUnit();
    const ebbDeg = directionOf(direction());
    const floodDeg = directionOf(direction());
    const unitIndex = level();
    if (!units.has(unitIndex)) units.set(unitIndex, levelUnit(header.unitName(unitIndex)));
    const unit = units.get(unitIndex);
    return {
      place: { name, code, lat, lon, timeZone, floodDeg, ebbDeg },
      unit,
      referenceIndex,
      constants: recordType === 1 ? readConstants(unit?.scale ?? 1, !!unit?.isSquared) : null,
      offsets: recordType === 2 ? readOffsets() : null,
    };
  };
}

const damaged = (fault: string) => new InputError(`The TCD file is damaged: a record ${fault}.`);
