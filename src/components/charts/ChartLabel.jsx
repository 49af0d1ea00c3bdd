import { Text } from "react-native-svg";
import fonts from "@assets/fonts";
import { useColors } from "@assets/theme";

const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 };

const ChartLabel = ({
  box,
  type,
  color = "mutedText",
  font = fonts.regular,
  anchor = "middle",
}) => {
  const colors = useColors();
  return (
    <Text
      x={box.x + box.width * ANCHOR_SHARE[anchor]}
      y={box.y + type.size}
      textAnchor={anchor}
      fontSize={type.size}
      fontFamily={font}
      fill={colors[color]}
    >
      {box.text}
    </Text>
  );
};

export default ChartLabel;
