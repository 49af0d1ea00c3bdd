import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { BackIcon } from "@assets/icons";
import { GUTTER } from "@assets/theme";
import StyledText from "../StyledText";
import IconButton from "../IconButton";

const TitleBar = ({ title, isTab = false, action }) => {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, !isTab && styles.pushed]}>
      {!isTab && (
        <IconButton name="Back" Icon={BackIcon} onPress={navigation.goBack} />
      )}
      <StyledText
        look={isTab ? "page" : "section"}
        role="heading"
        aria-level={1}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </StyledText>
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
