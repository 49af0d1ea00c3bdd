import { line } from "d3-shape";
import { memo } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import fonts from "@assets/fonts";
import { useColors } from "@assets/theme";
import ChartAxes from "./ChartAxes";
import ChartLabel from "./ChartLabel";

const INK = {
  held: "held",
  own: "held",
  earlierTrip: "held",
  cost: "cost",
  lapsed: "danger",
  crossing: "good",
  sure: "goodWash",
  ifAlive: "stripes",
};

// Solid, dashed, dotted and thin, so that the lines differ by more than colour.
const STROKES = {
  ifAlive: { strokeWidth: 12, strokeDasharray: "2 4" },
  held: { strokeWidth: 3, strokeLinecap: "round", strokeLinejoin: "round" },
  own: { strokeWidth: 1.25 },
  cost: { strokeWidth: 2.5, strokeDasharray: "7 5" },
  lapsed: {
    strokeWidth: 2.5,
    strokeDasharray: "0.5 5",
    strokeLinecap: "round",
  },
};

const toPath = line();
const diamonds = (points) =>
  points.map(([x, y]) => `M${x} ${y - 5}l5 5l-5 5l-5-5z`).join("");

const PlanDrawing = ({ layout }) => {
  const colors = useColors();
  const { width, height, plot, type, y, lines, flags, names, shading, target } =
    layout;
  const label = (box, props) => (
    <ChartLabel
      box={box}
      type={type}
      color={INK[box.kind]}
      font={fonts.bold}
      {...props}
    />
  );
  const shade = (wanted) =>
    shading
      .filter(({ state }) => state === wanted)
      .map(({ state, x, width: across }) => (
        <Path
          key={x}
          d={`M${x} ${(plot.top + plot.bottom) / 2}h${across}`}
          stroke={colors[INK[state]]}
          {...STROKES[state]}
          strokeWidth={plot.bottom - plot.top}
        />
      ));
  const sample = ({ kind, sample: [from, to] }) =>
    kind === "earlierTrip" ? (
      <Path d={diamonds([[to[0] - 5, to[1]]])} fill={colors[INK[kind]]} />
    ) : (
      <Path
        d={toPath([from, to])}
        stroke={colors[INK[kind]]}
        {...STROKES[kind]}
      />
    );

  return (
    <Svg width={width} height={height} aria-hidden>
      {shade("ifAlive")}
      {/* Stripes stop short of a line's name. */}
      {names.map((box) => (
        <Rect
          key={box.kind}
          x={box.x}
          y={box.y}
          width={box.width}
          height={box.height}
          fill={colors.card}
        />
      ))}
      {shade("sure")}
      <ChartAxes layout={layout} />
      {target && (
        <>
          <Path
            d={`M${target.at} ${plot.top}V${plot.bottom}`}
            stroke={colors.mutedText}
            strokeDasharray="2 3"
          />
          {label(target, { color: "mutedText" })}
        </>
      )}
      {lines.map(({ kind, points, marks }) => (
        <G key={kind} testID={`line-${kind}`}>
          {points.length > 1 ? (
            <Path
              d={toPath(points)}
              fill="none"
              stroke={colors[INK[kind]]}
              {...STROKES[kind]}
            />
          ) : (
            <Circle
              cx={points[0][0]}
              cy={points[0][1]}
              r={5}
              fill={colors[INK[kind]]}
            />
          )}
          {marks.length > 0 && (
            <Path
              d={diamonds(marks)}
              fill={colors[INK[kind]]}
              stroke={colors.card}
            />
          )}
        </G>
      ))}
      {flags.map((flag) => (
        <G key={flag.kind}>
          {label(flag)}
          <Circle
            cx={flag.at}
            cy={y(flag.held)}
            r={6.5}
            fill={colors.card}
            stroke={colors[INK[flag.kind]]}
            strokeWidth={2.5}
          />
        </G>
      ))}
      {names.map((box) => (
        <G key={box.kind}>
          {box.sample && sample(box)}
          {label(box, {
            anchor: box.sample ? "start" : "middle",
            ...(box.kind === "ifAlive" && { color: "mutedText" }),
          })}
        </G>
      ))}
    </Svg>
  );
};

export default memo(PlanDrawing);
