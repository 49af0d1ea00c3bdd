import { StyleSheet, View } from "react-native";
import { tones } from "@assets/theme";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const Notice = ({ title, text, tone = "info", role, onPress, children }) => {
  const Box = onPress ? TouchTarget : View;
  return (
    <Box
      role={role}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      {title ? <StyledText look="title">{title}</StyledText> : null}
      {text ? <StyledText>{text}</StyledText> : null}
      {children}
    </Box>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: { gap: 6, padding: 12, borderRadius: 12, justifyContent: "center" },
});
