"""Writes src/charts/s57/catalogue.json from the tables of Debian's gdal-data.

Run from the project's root: python3 scripts/s57Catalogue.py
"""
import csv
import json

MILITARY_LAYERS = range(20000, 40000)
SPELLING = {
    "whity": "withy", "accomodation": "accommodation", "clearence": "clearance",
    "examintion": "examination", "pipline": "pipeline", "reguraly": "regularly",
    "satelite": "satellite", "saragasso": "sargasso", "sytem": "system",
    "promenadepier": "promenade pier",
}


def rows(table):
    with open(f"/usr/share/gdal/s57{table}.csv", encoding="latin-1", newline="") as file:
        for row in csv.reader(file):
            if row[0].isdigit() and int(row[0]) > 0 and int(row[0]) not in MILITARY_LAYERS:
                yield row


def spelt(text):
    for wrong, right in SPELLING.items():
        text = text.replace(wrong, right)
    return " ".join(text.split())


choices = {}
for code, choice, meaning, *_ in rows("expectedinput"):
    choices.setdefault(code, {})[choice] = spelt(meaning)

tables = {
    "classes": [{"code": int(r[0]), "acronym": r[2], "name": spelt(r[1])} for r in rows("objectclasses")],
    "attributes": [
        {"code": int(r[0]), "acronym": r[2], "name": spelt(r[1]), "type": r[3], "choices": choices.get(r[0], {})}
        for r in rows("attributes")
    ],
}
with open("src/charts/s57/catalogue.json", "w") as out:
    parts = (f'"{name}": [\n' + ",\n".join(map(json.dumps, table)) + "\n]" for name, table in tables.items())
    out.write("{\n" + ",\n".join(parts) + "\n}\n")
