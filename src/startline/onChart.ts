import { bboxOfTrack } from "@/geo/bbox";
import { travel } from "@/geo/sphere";
import { showArea } from "@/map/store";
import { startLine } from "@/startline/line";

const MARGIN_M = 100;

export function showLineOnChart(): void {
  const around = [startLine.pin, startLine.committeeBoat].flatMap((end) =>
    end ? [45, 225].map((towardsDeg) => travel(end, towardsDeg, MARGIN_M)) : [],
  );
  if (around.length > 0) showArea(bboxOfTrack(around));
}
