import { memo } from "react";
import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const NAMES = {
  "±": "Change the sign of",
  "+": "Plus sign for",
  "−": "Minus sign for",
  "%": "Per cent sign for",
};

// In a browser a press would otherwise leave the field, which tidies a half-typed change.
const keepFocus = (event) => event.preventDefault();

/** The keys that the number pads of iOS lack, inside the field of this `label`. */
const ExtraKeys = ({ keys, label, onPress }) => {
  const styles = useStyles();
  return (
    <View style={styles.keys} onMouseDown={keepFocus}>
      {keys.map((key) => (
        <TouchTarget
          key={key}
          aria-label={`${NAMES[key]} ${label}`}
          onPress={() => onPress(key)}
          repeats
          style={styles.key}
        >
          <StyledText look="title" style={styles.sign}>
            {key}
          </StyledText>
        </TouchTarget>
      ))}
    </View>
  );
};

export default memo(ExtraKeys);

const useStyles = themedStyles((colors) => ({
  keys: { flexDirection: "row" },
  key: { alignItems: "center", justifyContent: "center" },
  sign: {
    minWidth: 30,
    paddingVertical: 4,
    borderRadius: 6,
    overflow: "hidden",
    textAlign: "center",
    backgroundColor: colors.card,
  },
}));
