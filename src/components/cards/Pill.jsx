import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { tones } from "@assets/theme";
import StyledText from "../StyledText";

const Pill = ({ text, tone = "plain", look = "tag" }) => (
  <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
    <StyledText look={look} style={{ color: tones[tone].text }}>
      {text}
    </StyledText>
  </View>
);

export default memo(Pill);

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 13,
  },
});
