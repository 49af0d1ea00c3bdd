import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { themedStyles } from "@assets/theme";
import { useAnnouncement } from "@utils/useAnnouncement";
import StyledText from "../StyledText";

const ToastText = ({ text, isVisible }) => {
  const styles = useStyles();
  useAnnouncement(isVisible && text);
  return (
    <View style={styles.toast} aria-hidden={!isVisible}>
      <StyledText look="label" role="alert" style={styles.text}>
        {text}
      </StyledText>
    </View>
  );
};

const config = {
  done: ({ text1, isVisible }) => (
    <ToastText text={text1} isVisible={isVisible} />
  ),
};

const Toasts = () => {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="done"
      topOffset={top + 8}
      visibilityTime={3000}
    />
  );
};

export default Toasts;

const useStyles = themedStyles((colors) => ({
  // Narrow, so that the header's buttons stay in reach.
  toast: {
    maxWidth: "62%",
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 8,
    backgroundColor: colors.good,
  },
  text: { color: colors.onAction, textAlign: "center" },
}));
