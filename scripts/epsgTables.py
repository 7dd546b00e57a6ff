"""Writes src/charts/epsg.json from the EPSG dataset in Debian's proj-data.

Run from the project's root, with python3-gdal and proj-bin: /usr/bin/python3 scripts/epsgTables.py
"""
import collections
import json
import math
import re
import sqlite3
import subprocess

import numpy
from osgeo import osr

METHODS = "utm tmerc merc lcc aea laea stere sterea poly cass omerc somerc nzmg eqc".split()
# Surveyors' grids of single counties and towns, and the narrow zones of Russia and China.
LOCAL_GRIDS = re.compile(
    r"WISCRS|InGCS|IaRCS|KS RCS|RMTCRS|NCRS|Oregon (?!North|South)|Kansas LCC|Circuit|Snake"
    r"|^(Pulkovo|.*Beijing|Xian|CGCS).*3-degree|Gauss-Kruger CM|CS63|GK3|Urban| \d+ (Grid|grid)$|UCS-2000|NTM zone|CS zone|KP\d"
)
DATUM_TERMS = re.compile(r" \+(ellps|datum|towgs84|nadgrids|a|b|rf|R|no_defs|type)\b\S*")
DEFAULTS = re.compile(r" \+(units=m|(x_0|y_0|lat_0|lon_0)=0|k(_0)?=1)(?= |$)")
UNKNOWN_ACCURACY_M = 999
WGS84 = 4326

db = sqlite3.connect("file:/usr/share/proj/proj.db?mode=ro", uri=True)
osr.UseExceptions()


def system(code):
    found = osr.SpatialReference()
    found.ImportFromEPSG(int(code))
    return found


def helmert(code):
    """As proj4's towgs84: metres, seconds of arc by the position vector rule, and millionths."""
    method, *terms, rotation_unit, scale_unit, length_unit = db.execute(
        """select method_code, tx, ty, tz, rx, ry, rz, scale_difference, rotation_uom_code,
           scale_difference_uom_code, translation_uom_code
           from helmert_transformation where auth_name = 'EPSG' and code = ?""", (code,)).fetchone()
    if length_unit != 9001 or method not in (9603, 9606, 9607):
        return None
    if method == 9603:
        return terms[:3]
    seconds = {9104: 1, 9109: 0.206264806}.get(rotation_unit)
    if not seconds or scale_unit != 9202:
        return None
    sign = -1 if method == 9607 else 1
    return [*terms[:3], *(round(sign * seconds * turn, 5) for turn in terms[3:6]), terms[6]]


def shifts(code):
    for shift, accuracy, *box in db.execute(
        """select h.code, accuracy, west_lon, south_lat, east_lon, north_lat
           from helmert_transformation h
           join usage u on object_table_name = 'helmert_transformation'
             and object_auth_name = h.auth_name and object_code = h.code
           join extent e on e.auth_name = extent_auth_name and e.code = extent_code
           where h.auth_name = 'EPSG' and not h.deprecated and source_crs_auth_name = 'EPSG'
             and source_crs_code = ? and target_crs_code = ?
             and not exists (
               select 1 from supersession
               where superseded_table_name = 'helmert_transformation' and superseded_code = h.code
                 and replacement_table_name = 'helmert_transformation' and same_source_target_crs)
           order by accuracy, (east_lon - west_lon) * (north_lat - south_lat) desc, h.code desc""",
        (code, WGS84)).fetchall():
        terms = helmert(shift)
        if terms and accuracy is not None and accuracy < UNKNOWN_ACCURACY_M:
            yield [*box, accuracy, *terms]


def fitted_shifts(code):
    """For a datum with no plain Helmert shift: the translations that best match its other published ways to WGS 84."""
    listing = subprocess.check_output(
        f"projinfo -s EPSG:{code} -t EPSG:{WGS84} -o PROJ,WKT2:2019 --single-line --hide-ballpark"
        " --spatial-test intersects --grid-check discard_missing".split(), text=True)
    best = {}
    for way in listing.split("Operation No.")[1:]:
        pipeline = re.search(r"^\+proj=.*", way, re.M)
        if not pipeline:
            continue
        stated = re.search(r", ([\d.]+) m, ", way.split("PROJ string")[0])
        south, west, north, east = map(float, re.findall(r"BBOX\[(.*?)\]", way)[-1].split(","))
        options = osr.CoordinateTransformationOptions()
        options.SetOperation(pipeline[0])
        move = osr.CoordinateTransformation(system(code), system(WGS84), options).TransformPoint
        places = [(lat, lon) for lat in numpy.linspace(south, north, 5) for lon in numpy.linspace(west, west + (east - west) % 360, 5)]
        # Heights are free, so only the north and east parts of each move count.
        axes = numpy.array([level_axes(*place) for place in places])
        moves = [geocentric(WGS84, *move(*place)[:2]) - geocentric(code, *place) for place in places]
        level = numpy.einsum("pij,pj->pi", axes, moves)
        terms = numpy.linalg.lstsq(axes.reshape(-1, 3), level.ravel(), rcond=1e-3)[0]
        miss = numpy.linalg.norm(axes @ terms - level, axis=1).max()
        accuracy = math.ceil(float(stated[1]) + miss) if stated else UNKNOWN_ACCURACY_M
        row = [min(accuracy, UNKNOWN_ACCURACY_M), *terms.round(1)]
        best[west, south, east, north] = min(row, best.get((west, south, east, north), row))
    return sorted(([*box, *row] for box, row in best.items()), key=lambda row: row[4])


def level_axes(lat, lon):
    lat, lon = math.radians(lat), math.radians(lon)
    return [[-math.sin(lat) * math.cos(lon), -math.sin(lat) * math.sin(lon), math.cos(lat)], [-math.sin(lon), math.cos(lon), 0]]


def geocentric(code, lat, lon):
    lat, lon, a, b = math.radians(lat), math.radians(lon), system(code).GetSemiMajor(), system(code).GetSemiMinor()
    across, up = a * a * math.cos(lat), b * b * math.sin(lat)
    return numpy.array([across * math.cos(lon), across * math.sin(lon), up]) / math.hypot(a * math.cos(lat), b * math.sin(lat))


def names_of(code):
    name, datum_code, datum_name = db.execute(
        """select c.name, d.code, d.name from geodetic_crs c
           join geodetic_datum d on d.auth_name = datum_auth_name and d.code = datum_code
           where c.auth_name = 'EPSG' and c.code = ?""", (code,)).fetchone()
    esri = db.execute(
        """select alt_name from alias_name where table_name = 'geodetic_datum'
           and auth_name = 'EPSG' and code = ? and source = 'ESRI'""", (datum_code,))
    return [name, datum_name.removesuffix(" ensemble"), *(alias.removeprefix("D_") for alias, in esri)]


def number(value):
    return f"{value:.12g}"


# A system on another meridian, such as NTF (Paris), and the same datum counted from Greenwich.
# MGI (Ferro) is left out, since it stands for two datums whose Ferros are 14" apart.
on_greenwich = dict(db.execute(
    """select source_crs_code, target_crs_code from other_transformation t
       join geodetic_crs c on c.auth_name = source_crs_auth_name and c.code = source_crs_code
       join geodetic_datum d on d.auth_name = datum_auth_name and d.code = datum_code
       where t.auth_name = 'EPSG' and not t.deprecated and method_code = 9601 and prime_meridian_code <> 8901
       group by source_crs_code having count(distinct target_crs_code) = 1"""))

datums = {}
for code, name in db.execute(
    """select c.code, c.name from geodetic_crs c
       join geodetic_datum d on d.auth_name = datum_auth_name and d.code = datum_code
       where c.auth_name = 'EPSG' and type = 'geographic 2D' and not c.deprecated
         and prime_meridian_code = 8901 and coordinate_system_code = 6422""").fetchall():
    own, found = system(code), list(shifts(code))
    # An "Intermediate" system is on GRS 1980, but a grid moves it tens of metres.
    is_modern = "Intermediate" not in name and abs(own.GetSemiMajor() - 6378137) < 1 and all(
        abs(metres) < 5 for shift in found for metres in shift[5:8])
    if not is_modern and not (found := found or fitted_shifts(code)):
        continue
    twins = [other for other, same in on_greenwich.items() if same == code]
    names = [each for system_code in [code, *twins] for each in names_of(system_code)]
    distinct = {re.sub(r"[\W_]", "", each).upper(): each for each in reversed(names)}
    ellipsoid = f"+a={number(own.GetSemiMajor())} +rf={number(own.GetInvFlattening())}"
    rows = [] if is_modern else [",".join(map(number, shift)) for shift in found]
    known_as = ";".join(each for each in dict.fromkeys(names) if each in distinct.values())
    datums[code] = "|".join([known_as, ellipsoid, *rows])

grids = collections.defaultdict(list)
for code, name, base in db.execute(
    """select code, name, geodetic_crs_code from projected_crs
       where auth_name = 'EPSG' and not deprecated order by code""").fetchall():
    base = on_greenwich.get(base, base)
    if base not in datums or LOCAL_GRIDS.search(name):
        continue
    try:
        text = system(code).ExportToProj4()
    except RuntimeError:
        continue
    method = re.match(r"\+proj=(\w+)", text)
    if method and method[1] in METHODS and not re.search(r"\+(axis|R|R_A|hyperbolic)\b|@null", text):
        text = DEFAULTS.sub("", DATUM_TERMS.sub("", text)).removeprefix("+proj=")
        text = re.sub(r"\d+\.\d{9,}", lambda long: f"{float(long[0]):.11g}", text)
        grids[text.replace(" +", " ")].append(f"{code}:{base}")

with open("src/charts/epsg.json", "w", encoding="utf-8") as file:
    lines = [f" {' '.join(codes)}|{text}" for text, codes in grids.items()]
    json.dump({"datums": datums, "grids": lines}, file, indent=0, ensure_ascii=False)
    file.write("\n")
