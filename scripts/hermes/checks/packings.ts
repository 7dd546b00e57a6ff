import { decode } from "base64-arraybuffer";
import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { indexGrib } from "@/weather/grib/gribIndex";
import { unpackField } from "@/weather/grib/values";
import { expectBetween } from "../expect";

/** Made-up fields packed by ecCodes, and the sum of the values that it reads, weighted by place. */
const FIELDS = {
  grid_simple: {
    sum: 6273.5861,
    message:
      "R1JJQv//AAIAAAAAAAAA6gAAABUBAGIAAAQAAQfXAxcMAAAAAgAAAEgDAAAAACgAAAAABv///////////////////wAAAAgAAAAFAAAAAP////8Dk4cAAAAAADAAAAAAAcnDgAAehIAAHoSAAAAAACIEAAAAAAAAAP+AAAAAAQAAAABn//////////////8AAAAVBQAAACgAAD4JQjqABwAACwAAAAAGBv8AAAA8BwYGERs66Mda9EcoBqQtPzcYt2MxrxsABM0TM0jfSLDnKA1FORqwx9tN7o5gB+UFDDJXJSiq7d43Nzc3",
  },
  grid_complex_spatial_differencing: {
    sum: 6273.5861,
    message:
      "R1JJQv//AAIAAAAAAAABCwAAABUBAGIAAAQAAQfXAxcMAAAAAgAAAEgDAAAAACgAAAAABv///////////////////wAAAAgAAAAFAAAAAP////8Dk4cAAAAAADAAAAAAAcnDgAAehIAAHoSAAAAAACIEAAAAAAAAAP+AAAAAAQAAAABn//////////////8AAAAxBQAAACgAAz4JQjqABwAACwABAAAAAAAAAAAAAAAAAQAEAAAAAAEAAAAoCgAAAAAABgb/AAAAQQcAALAKAAYGERs66Mda9EcoBqQtPzcYt2MxrxsABM0TM0jfSLDnKA1FORqwx9tN7o5gB+UFDDJXJSiq7d43Nzc3",
  },
  grid_png: {
    sum: 92656.75,
    message:
      "R1JJQv//AAIAAAAAAAABcwAAABUBAGIAAAQAAQfXAxcMAAAAAgAAAEgDAAAAAyAAAAAABv///////////////////wAAACgAAAAUAAAAAP////8Dk4cAAAAAADAAAAAAAcnDgAAehIAAHoSAAAAAACIEAAAAAAAAAP+AAAAAAQAAAABn//////////////8AAAAVBQAAAyAAKQAAAACAAgAACAAAAAAGBv8AAADFB4lQTkcNChoKAAAADUlIRFIAAAAoAAAAFAgAAAAA2i0gZwAAAIdJREFUKJHtwcERAjEMA0BZSRgYqI/+q7g7YluiCn7sxvu5Xrf7Y93GnZyCXNXXzus8j3Mfx+dz7bMyGWYHFBoO22IQLRgyBxw0epCTaNiNcim15aw0AAkQBGuQAGOads8dHViEbCu3shoKYQ4SS/aagKAeztFuBBpOZ6GKCoLk8IIbf3+/9wUp02q8IalIGwAAAABJRU5ErkJggjc3Nzc=",
  },
  grid_ccsds: {
    sum: 6273.5861,
    message:
      "R1JJQv//AAIAAAAAAAABBwAAABUBAGIAAAQAAQfXAxcMAAAAAgAAAEgDAAAAACgAAAAABv///////////////////wAAAAgAAAAFAAAAAP////8Dk4cAAAAAADAAAAAAAcnDgAAehIAAHoSAAAAAACIEAAAAAAAAAP+AAAAAAQAAAABn//////////////8AAAAZBQAAACgAKj4JQjqABwAACwAOIACAAAAABgb/AAAAVQegYbWN3HXR98JZHhaggOqByoWfvN1DFUuZ/5n5g4drN9AxladztdwkpNI9AAAkQoSf///4EFcatIOwIAAAAAAAAAAAAAAAAAAAAAAAAAAAADc3Nzc=",
  },
  grid_ieee: {
    sum: 6163.6719,
    message:
      "R1JJQv//AAIAAAAAAAABSgAAABUBAGIAAAQAAQfXAxcMAAAAAgAAAEgDAAAAACgAAAAABv///////////////////wAAAAgAAAAFAAAAAP////8Dk4cAAAAAADAAAAAAAcnDgAAehIAAHoSAAAAAACIEAAAAAAAAAP+AAAAAAQAAAABn//////////////8AAAAMBQAAACgABAEAAAAGBv8AAAClBz7AAABAQgAAQI2AAEDrgABBDGAAQS1gAEFRAABBZQAAPtQAAEAFgABAn4AAQNxAAEELYABBMYAAQUagAEFjYAAAAAAAQBmAAECJgABAzQAAQQ3gAEEkQABBQ4AAQWUAAD9UAABAJwAAQI1AAEDDAABA+0AAQSbgAEE6IABBTAAAPvwAAEAggABAhgAAQMlAAEDkgABBFEAAQSugAEE7wAA3Nzc3",
  },
  grid_second_order: {
    sum: 6273.586,
    message:
      "R1JJQgAAvgEAADSAYoD/gKcBAAAHAxcMAAEAAAAAAAAVAAAAAAAAAAAAAAAAAAAAAQECBAEwMDAxAAAAAAAgAP8AAAgABQDqYAAAAIAAAAAAdTAH0AfQAAAAAAAAAF5BgAdAIlCOAAAjGgAjAAIAJgAEBQAhDQGAYTACzX3AdfjHc+hUgWeEBu/KieeBf4hId5g+AAgnnwUDiC47yhIQJgN30aAQ/igLQ1HUT+wVF5IfWQbnYUUh6w+ONzc3Nw==",
  },
};

export default async function (): Promise<void> {
  for (const [packing, { sum, message }] of Object.entries(FIELDS)) {
    const index = await runJob(indexGrib(memorySource(new Uint8Array(decode(message)))));
    const { values } = await runJob(unpackField(index, index.fields[0]));
    const ours = values.reduce((total, value, at) => total + value * ((at % 40) + 1), 0);
    expectBetween(packing, ours, sum - 0.02, sum + 0.02);
  }
}
