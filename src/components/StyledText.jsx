import { memo } from "react";
import { Text } from "react-native";
import { themedStyles, typeStyles, useColors } from "@assets/theme";

/** Text in one of the theme's looks. `color` names a colour role, in place of the look's own. */
const StyledText = ({ look = "body", color, style, ...props }) => {
  const base = useStyles()[look];
  const colors = useColors();
  return (
    <Text
      style={
        color || style ? [base, color && { color: colors[color] }, style] : base
      }
      {...props}
    />
  );
};

export default memo(StyledText);

const useStyles = themedStyles(typeStyles);
