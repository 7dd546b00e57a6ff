import { decode } from "base64-arraybuffer";
import { joinBytes } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { jpeg2000 } from "@/weather/grib/packings/jpeg2000/unpack";
import { SPARE_BYTES } from "@/weather/grib/packings/packing";
import { expectSame } from "../expect";

const VALUES = Array.from({ length: 48 }, (_, i) => (i * i * 37) % 4001);
/** Those values as an image of 8 by 6, from `opj_compress -F 8,6,1,12,u -n 3`. */
const IMAGE =
  "/0//UQApAAAAAAAIAAAABgAAAAAAAAAAAAAACAAAAAYAAAAAAAAAAAABCwEB/1IADAAAAAEAAgQEAAH/XAAKQGBoaHBoaHD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAABzAAH/k8fsDg3YS9WEXX/H8hEfyCR/gEADfkIZRNAwfwOM44EEUFnbx/InP8Ckf4EgEkXa0My8DI5fnhS0Fbqz7434pw0MKYFUlP5hgAwfbZfk6fTpgdW/C1jpuXzUJilVqs4KNvsocDkP/9k=";

export default async function (): Promise<void> {
  const scale = { reference: 0, binaryScale: 0, decimalScale: 0 };
  const header = { ...scale, kind: "2.40", bits: 12, section: new Uint8Array(0) };
  const data = joinBytes([new Uint8Array(decode(IMAGE)), new Uint8Array(SPARE_BYTES)]);
  const values = await runJob(jpeg2000(header, data, VALUES.length));
  expectSame("JPEG 2000 values", Array.from(values), VALUES);
}
