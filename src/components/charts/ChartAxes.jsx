import { Path } from "react-native-svg";
import { useColors } from "@assets/theme";
import ChartLabel from "./ChartLabel";

const ChartAxes = ({
  layout: { plot, type, pointLabels, timeLabels, isCut },
}) => {
  const colors = useColors();
  return (
    <>
      <Path
        d={pointLabels
          .map(({ at }) => `M${plot.left} ${at}H${plot.right}`)
          .join("")}
        stroke={colors.hairline}
      />
      <Path
        d={`M${plot.left} ${plot.bottom}H${plot.right}${timeLabels.map(({ at }) => `M${at} ${plot.bottom}v5`).join("")}`}
        stroke={colors.mutedText}
      />
      {/* The zigzag says that the axis does not start at zero. */}
      {isCut && (
        <Path
          d={`M${plot.left} ${plot.bottom}v-3l4-2l-8-4l4-2v-4`}
          fill="none"
          stroke={colors.mutedText}
          strokeWidth={1.5}
        />
      )}
      {pointLabels.map((box) => (
        <ChartLabel key={box.at} box={box} type={type} anchor="end" />
      ))}
      {timeLabels.map((box) => (
        <ChartLabel key={box.at} box={box} type={type} />
      ))}
    </>
  );
};

export default ChartAxes;
