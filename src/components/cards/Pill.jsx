import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { tones } from "@assets/theme";
import Copy from "../Copy";

const Pill = ({ text, tone = "plain", look = "tag" }) => (
  <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
    <Copy look={look} style={{ color: tones[tone].text }}>
      {text}
    </Copy>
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
