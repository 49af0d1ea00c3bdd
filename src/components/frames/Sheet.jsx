import { useEffect } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CloseIcon } from "@assets/icons";
import { themedStyles } from "@assets/theme";
import StyledText from "../StyledText";
import IconButton from "../IconButton";
import { pageContent } from "./pageContent";
import SheetPanel from "./SheetPanel";
import { useSinglePress } from "./useSinglePress";

/** A bottom sheet, open while it is mounted. `onLeave` is a request to close; `onClosed` follows a swipe down. */
const Sheet = ({ title, canSwipeAway, onLeave, onClosed, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const leaveOnce = useSinglePress(onLeave);
  // The sheet hears only of a keyboard that opens after it, and would sit behind one that is up.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={leaveOnce}
        style={styles.scrim}
      />
      <SheetPanel
        style={styles.sheet}
        contentStyle={{ ...styles.content, paddingBottom: bottom + 16 }}
        topInset={top + 24}
        canSwipeAway={canSwipeAway}
        onLeave={onLeave}
        onClosed={onClosed}
        head={
          <View style={styles.head}>
            <View style={styles.grip} />
            <StyledText
              look="section"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </StyledText>
            <IconButton name="Close" Icon={CloseIcon} onPress={onLeave} />
          </View>
        }
      >
        {children}
      </SheetPanel>
    </View>
  );
};

export default Sheet;

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.card,
  },
  content: { ...pageContent, flexGrow: 0 },
  head: { flexDirection: "row", alignItems: "center", paddingTop: 10 },
  grip: {
    position: "absolute",
    top: 4,
    left: "44%",
    width: "12%",
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.quiet,
  },
  title: { flex: 1 },
}));
