import { StyleSheet, View } from "react-native";
import { tones, useColors } from "@assets/theme";
import { useAnnouncement } from "@utils/useAnnouncement";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const Notice = ({ title, text, tone = "info", role, onPress, children }) => {
  const colors = useColors();
  useAnnouncement(
    ["alert", "status"].includes(role) &&
      [title, text].filter(Boolean).join("\n"),
  );
  const Box = onPress ? TouchTarget : View;
  const { fill, wash } = tones[tone];
  // Blue fills belong to inputs and to the answer, so news that is neither good nor bad is grey.
  const isQuiet = tone === "info";
  return (
    <Box
      role={role}
      onPress={onPress}
      style={[
        styles.notice,
        {
          backgroundColor: colors[isQuiet ? "quietWash" : wash],
          borderLeftColor: colors[tone === "plain" ? "mutedText" : fill],
        },
      ]}
    >
      {title ? <StyledText look="title">{title}</StyledText> : null}
      {text ? <StyledText>{text}</StyledText> : null}
      {children}
    </Box>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: {
    gap: 6,
    padding: 12,
    borderRadius: 8,
    borderLeftWidth: 4,
    justifyContent: "center",
  },
});
