import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { BackIcon } from "@assets/icons";
import { GUTTER } from "@assets/theme";
import Copy from "../Copy";
import IconAction from "../IconAction";

const TitleBar = ({ title, isTab = false, action }) => {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, !isTab && styles.pushed]}>
      {!isTab && (
        <IconAction name="Back" Icon={BackIcon} onPress={navigation.goBack} />
      )}
      <Copy
        look={isTab ? "page" : "section"}
        role="heading"
        aria-level={1}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Copy>
      {action}
    </View>
  );
};

export default TitleBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 56,
    paddingHorizontal: GUTTER,
  },
  // The circles, and not their larger touch targets, line up with the page.
  pushed: { paddingHorizontal: GUTTER - 4 },
  title: { flex: 1 },
});
