import { memo, useDeferredValue, useMemo, useState } from "react";

import { showTime } from "@/map/time";
import type { SailedPoint } from "@/routing/engine/types";
import { etaTable } from "@/routing/etaTable";
import { useFormat } from "@/settings/hooks/useFormat";
import { Table } from "@/ui/Table";

type Points = readonly SailedPoint[];

/** As many as show when the sheet opens. React builds the other hundreds of cells in slices. */
const FIRST_ROWS = 2;

export const EtaTable = memo(function EtaTable({ points }: { points: Points }) {
  const format = useFormat();
  const table = useMemo(() => etaTable(points, format), [points, format]);
  const count = useDeferredValue(table.rows.length, FIRST_ROWS);
  const [row, setRow] = useState<number>();
  return (
    <Table
      header={table.header}
      rows={table.rows.slice(0, count)}
      selectedRow={row}
      onPressRow={(index) => {
        setRow(index);
        showTime(table.points[index].timeMs);
      }}
    />
  );
});
