import { useState } from "react";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { DownIcon, UpIcon } from "@assets/icons";
import Copy from "./Copy";
import Tap from "./Tap";

const Foldout = ({ title, children }) => {
  const [isOpen, setIsOpen] = useState(false);
  const Chevron = isOpen ? UpIcon : DownIcon;
  return (
    <View style={styles.foldout}>
      <Tap
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.head}
      >
        <Copy look="title" style={styles.title}>
          {title}
        </Copy>
        <Chevron size={20} color={colors.ink} aria-hidden />
      </Tap>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
};

export default Foldout;

const styles = StyleSheet.create({
  foldout: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  head: { flexDirection: "row", alignItems: "center", minHeight: 52 },
  title: { flex: 1 },
  body: { gap: 10, paddingBottom: 14 },
});
