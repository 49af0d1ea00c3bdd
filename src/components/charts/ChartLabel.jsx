import { Text } from "react-native-svg";
import colors from "@assets/colors";
import fonts from "@assets/fonts";

const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 };

const ChartLabel = ({
  box,
  type,
  color = colors.muted,
  font = fonts.regular,
  anchor = "middle",
}) => (
  <Text
    x={box.x + box.width * ANCHOR_SHARE[anchor]}
    y={box.y + type.size}
    textAnchor={anchor}
    fontSize={type.size}
    fontFamily={font}
    fill={color}
  >
    {box.text}
  </Text>
);

export default ChartLabel;
