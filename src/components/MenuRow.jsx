import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { RightIcon } from "@assets/icons";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

const MenuRow = ({ label, detail, name, Icon = RightIcon, onPress }) => (
  <TouchTarget aria-label={name} onPress={onPress} style={styles.row}>
    <View style={styles.words}>
      <StyledText look="label">{label}</StyledText>
      {detail ? <StyledText look="caption">{detail}</StyledText> : null}
    </View>
    <Icon size={18} color={colors.ink} aria-hidden />
  </TouchTarget>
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
