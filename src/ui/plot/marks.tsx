import { Path } from "react-native-svg";

import { type Bar, barsPath, linePath, type PlotFrame } from "@/ui/plot/geometry";

interface MarkProps {
  frame: PlotFrame;
  color: string;
}

interface SeriesProps extends MarkProps {
  xs: readonly number[];
  /** NaN leaves a gap. */
  ys: readonly number[];
}

export function PlotLine(props: SeriesProps & { thin?: boolean; dashed?: boolean }) {
  return (
    <Path
      d={linePath(props.frame, props.xs, props.ys)}
      fill="none"
      stroke={props.color}
      strokeWidth={props.thin ? 1.2 : 2.2}
      strokeDasharray={props.dashed ? [4, 4] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function PlotBars(props: MarkProps & { bars: readonly Bar[]; base: number; gap?: number }) {
  return <Path d={barsPath(props.frame, props.bars, props.base, props.gap)} fill={props.color} />;
}

const ARROW_SPACING = 17;

/** A row of as many arrows as fit, `top` points down. `ys` are the bearings that they point to. */
export function PlotArrows({ frame, color, xs, ys, top }: SeriesProps & { top: number }) {
  const end = frame.x(xs[xs.length - 1]);
  const arrows = [];
  let free = frame.x(xs[0]) + (xs.length > 1 ? ARROW_SPACING / 2 : 0);
  for (let i = 0; i < xs.length; i++) {
    const x = frame.x(xs[i]);
    const isClipped = xs.length > 1 && x > end - ARROW_SPACING / 3;
    if (x < free || isClipped || !Number.isFinite(ys[i])) continue;
    free = x + ARROW_SPACING;
    arrows.push(
      <Path
        key={i}
        d="M0 -7L4.5 6L0 3L-4.5 6Z"
        fill={color}
        transform={`translate(${x} ${top}) rotate(${ys[i]})`}
      />,
    );
  }
  return <>{arrows}</>;
}
