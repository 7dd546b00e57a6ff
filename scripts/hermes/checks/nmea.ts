import { strToU8 } from "fflate";

import type { FeedSink } from "@/position/feed";
import { gpsdDecoder } from "@/position/gpsd/decoder";
import { nmeaDecoder } from "@/position/nmea/decoder";

import { expectSame } from "../expect";

const NMEA = "\xb5b$GPRMC,120000,A,5030.0,N,00415.0,W,5,90,010126,,*32\r\n$IIHDT,10,T\r\n";
const GPSD = '{"class":"TPV","mode":2,"time":"2026-01-01T12:00:00.000Z","lat":50.5,"lon":-4.25}\n';

export default function () {
  const heard: unknown[] = [];
  const sink: FeedSink = {
    fix: ({ lat, lon, timeMs }) => heard.push([lat, lon, timeMs]),
    reading: (_name, value) => heard.push(value),
    line() {},
    ais() {},
  };
  nmeaDecoder(sink).push(strToU8(NMEA, true), 0);
  gpsdDecoder(sink).push(strToU8(GPSD), 0);
  const fix = [50.5, -4.25, Date.UTC(2026, 0, 1, 12)];
  expectSame("boat data", heard, [fix, 5, 90, 10, fix]);
}
