import { line } from "d3-shape";
import { memo } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import colors from "@assets/colors";
import fonts from "@assets/fonts";
import ChartAxes from "./ChartAxes";
import ChartLabel from "./ChartLabel";

const INK = {
  held: colors.held,
  cost: colors.cost,
  lapsed: colors.red,
  crossing: colors.green,
  note: colors.muted,
};

// Solid, dashed and dotted, so that the lines differ by more than colour.
const STROKES = {
  held: { strokeWidth: 3, strokeLinecap: "round" },
  cost: { strokeWidth: 2.5, strokeDasharray: "7 5" },
  lapsed: {
    strokeWidth: 2.5,
    strokeDasharray: "0.5 5",
    strokeLinecap: "round",
  },
};

const toPath = line();

const PlanDrawing = ({ layout }) => {
  const { width, height, plot, type, y, lines, flags, names, stretch } = layout;
  return (
    <Svg width={width} height={height} aria-hidden>
      {stretch && (
        <Rect
          {...stretch}
          y={plot.top}
          height={plot.bottom - plot.top}
          fill={colors.paleGreen}
        />
      )}
      <ChartAxes layout={layout} />
      {flags.map((flag) => (
        <Path
          key={flag.text}
          d={`M${flag.at} ${flag.y + flag.height}V${plot.bottom}`}
          stroke={INK[flag.kind]}
          strokeOpacity={0.55}
        />
      ))}
      {lines.map(({ kind, points }) =>
        points.length > 1 ? (
          <Path
            key={kind}
            d={toPath(points)}
            fill="none"
            stroke={INK[kind]}
            {...STROKES[kind]}
          />
        ) : (
          <Circle
            key={kind}
            cx={points[0][0]}
            cy={points[0][1]}
            r={5}
            fill={INK[kind]}
          />
        ),
      )}
      {flags.map((flag) => (
        <G key={flag.text}>
          <Rect
            x={flag.x}
            y={flag.y}
            width={flag.width}
            height={flag.height}
            fill={colors.white}
          />
          <ChartLabel
            box={flag}
            type={type}
            color={INK[flag.kind]}
            font={fonts.bold}
          />
          {flag.value !== undefined && (
            <Circle
              cx={flag.at}
              cy={y(flag.value)}
              r={6.5}
              fill={colors.white}
              stroke={INK[flag.kind]}
              strokeWidth={2.5}
            />
          )}
        </G>
      ))}
      {names.map((box) => (
        <G key={box.kind}>
          {box.sample && (
            <Path
              d={toPath(box.sample)}
              stroke={INK[box.kind]}
              {...STROKES[box.kind]}
            />
          )}
          <ChartLabel
            box={box}
            anchor={box.sample ? "start" : "middle"}
            type={type}
            color={INK[box.kind]}
            font={fonts.bold}
          />
        </G>
      ))}
    </Svg>
  );
};

export default memo(PlanDrawing);
