import { InputError } from "@/bytes/errors";
import { findBlocks } from "@/charts/shapefile/blocks";
import { recogniseDepths } from "@/charts/shapefile/depths";
import { type LayerFiles, readBlock } from "@/charts/shapefile/files";
import { emptyExtent, type Extent, type ShapeLayer, widen } from "@/charts/shapefile/layer";
import { depthsOf } from "@/charts/shapefile/source";
import { type Bbox, bboxFromSpan } from "@/geo/bbox";
import { latAtY, lonAtX } from "@/geo/mercator";
import { type Job, stage } from "@/jobs/job";
import { countOf } from "@/units/count";

const NO_PRJ =
  "Its coordinates are not degrees, but probably metres, and it has no .prj file to say where " +
  "they are. Import it again together with its .prj.";
const NAME_FIELDS = [/^(objnam|name|label|nom|nombre|naam|navn)$/i, /name/i];
/** A layer on both sides of 180° is boxed across it if that box is narrower than this. */
const ACROSS_TURNS = 0.25;

export interface Survey {
  layer: ShapeLayer;
  bbox: Bbox;
  warnings: string[];
}

/** Reads every shape once, a block at a time. */
export function* surveyLayer(name: string, files: LayerFiles): Job<Survey> {
  const { blocks, isCut } = yield* stage(0, 0.1, findBlocks(files));
  const fields = files.table?.fields.map((field) => field.name) ?? [];
  const depths = recogniseDepths(name, files.header, fields);
  const [whole, pacific] = [emptyExtent(), emptyExtent()];
  let [featureCount, vertexCount, damaged, astray, negatives, positives] = [0, 0, 0, 0, 0, 0];
  for (const [i, block] of blocks.entries()) {
    const content = yield* readBlock(files, block);
    if (!files.crs && content.astray > 0) throw new InputError(NO_PRJ);
    featureCount += content.featureCount;
    damaged += content.damaged;
    astray += content.astray;
    for (const shape of content.shapes) {
      const { extent, xy, row } = shape;
      vertexCount += xy.length / 2;
      include(block[4], extent, 0);
      include(whole, extent, 0);
      if (extent[2] - extent[0] > 0.5 && files.header.kind === "point") {
        for (let at = 0; at < xy.length; at += 2) widen(pacific, (xy[at] + 0.5) % 1, xy[at + 1]);
      } else include(pacific, extent, extent[0] < 0.5 ? 0.5 : -0.5);
      if (!depths || depths.isStandard) continue;
      for (const depth of depthsOf(shape, content.rows, files.table, depths)) {
        if (depth < 0) negatives++;
        else if (depth > 0) positives++;
      }
      if (row % 256 === 255) yield;
    }
    yield 0.1 + (0.9 * (i + 1)) / blocks.length;
  }

  const warnings = [...files.warnings];
  const faults = [
    isCut && "The .shp file is cut off or damaged, so some shapes are missing.",
    damaged > 0 && `Left out as damaged: ${countOf(damaged, "shape")}.`,
    astray > 0 && `Left out for not fitting its .prj file: ${countOf(astray, "shape")}.`,
  ].filter((fault) => fault !== false);
  if (vertexCount === 0) throw new InputError(faults.join(" ") || "The shapefile holds no shapes.");
  warnings.push(...faults);
  if (!files.crs) warnings.push("It has no .prj file, so its degrees are taken as WGS 84.");
  const [first, count] = blocks[blocks.length - 1];
  const rowCount = files.table?.fields.length ? files.table.rowCount : null;
  if (rowCount !== null && (rowCount < first + count || (rowCount > first + count && !isCut))) {
    warnings.push(
      `Its .dbf file has ${countOf(rowCount, "row")} for ${countOf(first + count, "shape")}, so attributes may be missing or wrong.`,
    );
  }
  if (depths && negatives > positives) {
    depths.sign = -1;
    warnings.push("Most of its depths are negative, so negative is read as below chart datum.");
  }

  const [labelField = null] = NAME_FIELDS.flatMap((like) => fields.filter((f) => like.test(f)));
  const hasDepths = depths?.isStandard || negatives + positives > 0;
  const layer: ShapeLayer = {
    kind: files.header.kind,
    featureCount,
    vertexCount,
    fields,
    blocks: blocks.filter((block) => block[4][0] <= block[4][2]),
    look: { colour: "CHMGD", labelField, depths: hasDepths ? depths : null },
  };
  const isAcross = whole[2] - whole[0] > 0.5 && pacific[2] - pacific[0] < ACROSS_TURNS;
  return { layer, bbox: isAcross ? boxOf(pacific, 0.5) : boxOf(whole, 0), warnings };
}

function include(box: Extent, extent: Extent, shift: number): void {
  widen(box, extent[0] + shift, extent[1]);
  widen(box, extent[2] + shift, extent[3]);
}

function boxOf([left, top, right, bottom]: Extent, shift: number): Bbox {
  return bboxFromSpan(latAtY(bottom), lonAtX(left + shift), latAtY(top), (right - left) * 360);
}
