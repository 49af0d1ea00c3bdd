import { useState } from "react";
import { View } from "react-native";
import { DownIcon, UpIcon } from "@assets/icons";
import { themedStyles, useColors } from "@assets/theme";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

/** `mustOpen` unfolds it and keeps it so, as when a field inside has an error. */
const Foldout = ({ title, startsOpen = false, mustOpen = false, children }) => {
  const colors = useColors();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) setIsOpen(true);
  const Chevron = isOpen ? UpIcon : DownIcon;
  return (
    <View style={styles.foldout}>
      <TouchTarget
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.head}
      >
        <StyledText look="title" style={styles.title}>
          {title}
        </StyledText>
        <Chevron size={20} color={colors.text} aria-hidden />
      </TouchTarget>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
};

export default Foldout;

const useStyles = themedStyles((colors) => ({
  foldout: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  head: { flexDirection: "row", alignItems: "center", minHeight: 52 },
  title: { flex: 1 },
  body: { gap: 10, paddingBottom: 14 },
}));
