import { InputError } from "@/bytes/errors";
import type { GeoPoint } from "@/geo/position";

const EXAMPLE = "such as 48° 23.5′ N, 4° 29.1′ W";
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW]?) ?([+-]?) ?${NUMBER}(?:(?: ?[°:-] ?| )${NUMBER}` +
    String.raw`(?:(?: ?[':-] ?| )${NUMBER}(?: ?")?| ?')?| ?°)? ?([NSEW]?)$`,
);
const LONGEST_TEXT = 120;

interface Angle {
  letter: string;
  sign: number;
  /** Degrees, then any minutes and seconds. */
  parts: number[];
}

/** Reads a typed or pasted position. Without hemisphere letters, the latitude comes first. */
export function parsePosition(text: string): GeoPoint {
  const readings = text.length > LONGEST_TEXT ? [] : readingsOf(plainMarks(text));
  // "48 23.5 4 29.1" is two angles of one form, and "48,5 4,5" two with decimal commas.
  const alike = readings.filter(([a, b]) => a.parts.length === b.parts.length);
  const lettered = readings.filter(([a, b]) => a.letter && b.letter);
  const likely = lettered.length > 0 ? lettered : alike;
  if (readings.length === 0) throw new InputError(`Give a latitude and a longitude, ${EXAMPLE}.`);
  if (new Set(likely.map((pair) => JSON.stringify(pair))).size !== 1) throw ambiguous();
  const [first, second] = likely[0];
  const [lat, lon] = /[EW]/.test(first.letter) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.letter) || /[NS]/.test(lon.letter) || !lat.letter !== !lon.letter) {
    throw new InputError("Give N or S for the latitude, and E or W for the longitude.");
  }
  return { lat: degreesOf(lat, "Latitude", 90), lon: degreesOf(lon, "Longitude", 180) };
}

const ambiguous = () =>
  new InputError(`That could be more than one position. Write it in full, ${EXAMPLE}.`);

function plainMarks(text: string): string {
  return text
    .replace(/[º˚*]|deg(rees?)?/gi, "°")
    .replace(/[′’‘´`]|min(utes?)?/gi, "'")
    .replace(/[″”“]|''|sec(onds?)?/gi, '"')
    .replace(/[−–—]/g, "-")
    .replace(/\b(north|south|east|west)\b/gi, (word) => word[0])
    .replace(/(\d)([°'"])([.,]\d+)(?=\s*[NSEW])/gi, "$1$3$2") // As charts print it: 23'.5 N.
    .replace(/^\s*lat(itude)?[:=.]?|[()[\]\s]/gi, " ")
    .replace(/[,;]? *lon(g(itude)?)?[:=.]?/i, ";")
    .replace(/ +/g, " ")
    .trim()
    .toUpperCase();
}

/** Every way to cut the text into two angles. */
function readingsOf(text: string): [Angle, Angle][] {
  const readings: [Angle, Angle][] = [];
  for (let at = 1; at < text.length; at++) {
    const isSeparator = /[ ,;/]/.test(text[at]);
    if (!isSeparator && !/[NSEW]/.test(text[at - 1] + text[at])) continue;
    const first = angleOf(text.slice(0, at).trim());
    const second = angleOf(text.slice(isSeparator ? at + 1 : at).trim());
    // A lone "48,5" is half a position, not 48° N 5° E.
    if (first && second && !/^[+-]?\d+,\d+$/.test(text)) readings.push([first, second]);
  }
  return readings;
}

function angleOf(text: string): Angle | undefined {
  const match = ANGLE.exec(text);
  if (!match) return undefined;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  if ((before && after) || parts.slice(0, -1).some((part) => /[.,]/.test(part))) return undefined;
  return {
    letter: before || after,
    sign: sign === "-" ? -1 : 1,
    parts: parts.map((part) => Number(part.replace(",", "."))),
  };
}

function degreesOf({ letter, sign, parts }: Angle, axis: string, most: number): number {
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (letter && sign < 0) throw new InputError(`${axis} has both a minus sign and ${letter}.`);
  if (minutes >= 60 || seconds >= 60) {
    throw new InputError(`${axis}: minutes and seconds must be under 60.`);
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > most) throw new InputError(`${axis} runs from 0° to ${most}°.`);
  return size > 0 && (sign < 0 || /[SW]/.test(letter)) ? -size : size;
}
