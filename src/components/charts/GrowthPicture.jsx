import { scaleLinear } from "d3-scale";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@assets/theme";

const WIDTH = 72;
const HEIGHT = 44;

/** A bar a month. Costs stand above the line and gains hang below it, on a scale that `range` shares. */
const GrowthPicture = ({ series, range, color }) => {
  const colors = useColors();
  const y = scaleLinear(range, [HEIGHT - 1, 1]);
  const months = series.slice(1);
  const slot = WIDTH / months.length;
  const bars = months.map(
    (value, at) => `M${(at + 0.5) * slot} ${y(0)}V${y(value)}`,
  );
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path
        d={bars.join("")}
        stroke={colors[color]}
        strokeWidth={Math.min(12, slot * 0.75)}
      />
      <Path d={`M0 ${y(0)}H${WIDTH}`} stroke={colors.mutedText} />
    </Svg>
  );
};

export default GrowthPicture;
