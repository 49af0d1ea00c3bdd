import { StyleSheet, View } from "react-native";
import { tones } from "@assets/theme";
import Copy from "../Copy";
import Tap from "../Tap";

const Notice = ({ title, text, tone = "info", role, onPress, children }) => {
  const Box = onPress ? Tap : View;
  return (
    <Box
      role={role}
      onPress={onPress}
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      {title ? <Copy look="title">{title}</Copy> : null}
      {text ? <Copy>{text}</Copy> : null}
      {children}
    </Box>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: { gap: 6, padding: 12, borderRadius: 12, justifyContent: "center" },
});
