"""Packs a made-up field for each JSON recipe on stdin, and prints what ecCodes reads back."""

import base64
import json
import sys

import eccodes
import numpy

MISSING = 9999


def pack(edition, packing, bits=16, shape="smooth", holes=False, size=(61, 37), grid={}, keys={}):
    at = numpy.arange(size[0] * size[1])
    noise = numpy.random.default_rng(1).random(at.size)
    smooth = 20 * numpy.sin(at % size[0] / 9) * numpy.cos(at // size[0] / 7) + noise
    values = {
        "smooth": smooth,
        "noise": noise * 50,
        "showers": numpy.where(at % 1500 < 200, smooth + 21, (noise > 0.9) * (at < 700) * 0.01),
        "constant": at * 0 + 7.5,
    }[shape]
    message = eccodes.codes_grib_new_from_samples(f"regular_ll_sfc_grib{edition}")
    if holes:
        values[(noise < 0.1) | (at % 400 < 70)] = MISSING
    for key, value in {"Ni": size[0], "Nj": size[1], **grid, "bitmapPresent": int(holes)}.items():
        eccodes.codes_set(message, key, value)
    eccodes.codes_set(message, "bitsPerValue", bits)
    eccodes.codes_set_values(message, values)
    eccodes.codes_set(message, "packingType", packing)
    for key, value in keys.items():
        eccodes.codes_set(message, key, value)
    # On a change to GRIB 2's second order, ecCodes loses the scale until it packs again.
    if keys or (edition == 2 and "second_order" in packing):
        eccodes.codes_set_values(message, values)
    return eccodes.codes_get_message(message)


def read(data):
    message = eccodes.codes_new_from_message(data)
    values = eccodes.codes_get_values(message)
    values[values == MISSING] = numpy.nan
    return {
        "packing": eccodes.codes_get(message, "packingType"),
        "message": base64.b64encode(data).decode(),
        "values": base64.b64encode(values.tobytes()).decode(),
    }


def make(recipe):
    return base64.b64decode(recipe["message"]) if "message" in recipe else pack(**recipe)


json.dump([read(make(recipe)) for recipe in json.load(sys.stdin)], sys.stdout)
