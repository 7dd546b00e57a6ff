import type { Polar } from "@/boat/polar/polar";
import { bestVmg, speedFunction } from "@/boat/polar/speed";
import { useFormat } from "@/settings/hooks/useFormat";
import { Table } from "@/ui/Table";
import { DASH } from "@/units/missing";

const WINDS_KN = [6, 12, 20];

/** The best beat and run, by which an owner can tell that the file was read rightly. */
export function PolarTargets({ polar }: { polar: Polar }) {
  const format = useFormat();
  const speedAt = speedFunction(polar);
  const target = (twsKn: number, fromDeg: number, toDeg: number) => {
    const best = bestVmg(speedAt, twsKn, fromDeg, toDeg);
    return best ? `${format.speed(best.targetKn)} ${best.twaDeg}°` : DASH;
  };
  const rows = WINDS_KN.map((twsKn) => [
    format.windSpeed(twsKn, 0),
    target(twsKn, 20, 89),
    target(twsKn, 91, 180),
  ]);
  return <Table header={["Wind", "Best beat", "Best run"]} rows={rows} />;
}
