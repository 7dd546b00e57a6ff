"""Reads [sample, keys, projection] cases as JSON. Writes each one's grid section and positions."""
import json
import subprocess
import sys

import eccodes as ec


def projected(keys, projection):
    """PROJ's positions, for the grids that ecCodes 2.28 misplaces."""

    def transform(points, *flags):
        command = ["gdaltransform", "-s_srs", "+proj=longlat", "-t_srs", projection, *flags]
        text = "".join(f"{x} {y}\n" for x, y in points)
        lines = subprocess.check_output(command, input=text, text=True).splitlines()
        return [[float(part) for part in line.split()[:2]] for line in lines]

    first = [keys[f"{axis}OfFirstGridPointInDegrees"] for axis in ("longitude", "latitude")]
    [[x, y]] = transform([first])
    dx, dy = (keys.get(f"D{a}InMetres") or keys[f"D{b}InMetres"] for a, b in ("xi", "yj"))
    sheet = [(x + i * dx, y + j * dy) for j in range(keys["Nj"]) for i in range(keys["Ni"])]
    return [{"lat": lat, "lon": lon} for lon, lat in transform(sheet, "-i")]


def made(sample, keys, projection=None):
    message = ec.codes_grib_new_from_samples(sample)
    for key, value in keys.items():
        ec.codes_set(message, key, float(value) if key.endswith("Degrees") else value)
    if "Nj" in keys:
        ec.codes_set_values(message, [float(i) for i in range(keys["Ni"] * keys["Nj"])])
    # Read afresh, since derived keys go stale when the grid type changes.
    message = ec.codes_new_from_message(ec.codes_get_message(message))
    edition = ec.codes_get(message, "edition")
    start = ec.codes_get(message, f"offsetSection{edition + 1}")
    length = ec.codes_get(message, f"section{edition + 1}Length")
    points = projected(keys, projection) if projection else ec.codes_grib_get_data(message)
    return {
        "edition": edition,
        "section": list(ec.codes_get_message(message)[start : start + length]),
        "points": [{"lat": point["lat"], "lon": point["lon"]} for point in points],
    }


json.dump([made(*case) for case in json.load(sys.stdin)], sys.stdout)
