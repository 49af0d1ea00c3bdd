import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { tones, useColors } from "@assets/theme";
import StyledText from "../StyledText";

const Pill = ({ text, tone = "plain", look = "tag" }) => {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[tones[tone].fill] }]}>
      <StyledText look={look} color={tones[tone].text}>
        {text}
      </StyledText>
    </View>
  );
};

export default memo(Pill);

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 13,
  },
});
