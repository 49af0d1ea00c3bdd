import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, themedStyles } from "@assets/theme";
import { sealed } from "@utils/display";
import KeyboardFooter from "./KeyboardFooter";
import TitleBar from "./TitleBar";

/** A screen's frame: safe areas, a header, the content, a footer, and a `sheet` over them all. */
const Page = ({ title, isTab = false, action, footer, sheet, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The tab bar clears the home bar itself.
  const insets = { paddingTop: top, paddingBottom: isTab ? 0 : bottom };
  return (
    <View style={styles.page}>
      <View style={[styles.content, insets]} aria-hidden={Boolean(sheet)}>
        {title ? (
          <TitleBar title={title} isTab={isTab} action={action} />
        ) : null}
        {children}
        {footer ? (
          <KeyboardFooter staysDown={Boolean(sheet)} style={styles.footer}>
            {footer}
          </KeyboardFooter>
        ) : null}
      </View>
      {sheet}
    </View>
  );
};

export default Page;

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: sealed,
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
