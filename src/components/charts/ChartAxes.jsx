import { Path } from "react-native-svg";
import colors from "@assets/colors";
import ChartLabel from "./ChartLabel";

const ChartAxes = ({ layout: { plot, type, pointLabels, timeLabels } }) => (
  <>
    <Path
      d={pointLabels
        .map(({ at }) => `M${plot.left} ${at}H${plot.right}`)
        .join("")}
      stroke={colors.hairline}
    />
    <Path
      d={`M${plot.left} ${plot.bottom}H${plot.right}${timeLabels.map(({ at }) => `M${at} ${plot.bottom}v5`).join("")}`}
      stroke={colors.muted}
    />
    {pointLabels.map((box) => (
      <ChartLabel key={box.at} box={box} type={type} anchor="end" />
    ))}
    {timeLabels.map((box) => (
      <ChartLabel key={box.at} box={box} type={type} />
    ))}
  </>
);

export default ChartAxes;
