import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { RightIcon } from "@assets/icons";
import Copy from "./Copy";
import Tap from "./Tap";

const MenuRow = ({ label, detail, name, Icon = RightIcon, onPress }) => (
  <Tap aria-label={name} onPress={() => onPress()} style={styles.row}>
    <View style={styles.words}>
      <Copy look="label">{label}</Copy>
      {detail ? <Copy look="caption">{detail}</Copy> : null}
    </View>
    <Icon size={18} color={colors.ink} aria-hidden />
  </Tap>
);

export default MenuRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
    backgroundColor: colors.grey,
  },
  words: { flex: 1 },
});
