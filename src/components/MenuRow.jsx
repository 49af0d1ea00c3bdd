import { View } from "react-native";
import { RightIcon } from "@assets/icons";
import { themedStyles, useColors } from "@assets/theme";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

const MenuRow = ({ label, detail, name, Icon = RightIcon, onPress }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TouchTarget aria-label={name} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <StyledText look="label">{label}</StyledText>
        {detail ? <StyledText look="caption">{detail}</StyledText> : null}
      </View>
      <Icon size={18} color={colors.text} aria-hidden />
    </TouchTarget>
  );
};

export default MenuRow;

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
    backgroundColor: colors.quiet,
  },
  words: { flex: 1 },
}));
