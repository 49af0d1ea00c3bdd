import { useEffect, useState } from "react";
import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import { pressKey } from "@core";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const KEYS = {
  "±": { types: "−", name: "Change the sign of" },
  "+": { types: "+", name: "Plus sign for" },
  "−": { types: "−", name: "Minus sign for" },
  "%": { types: "%", name: "Per cent sign for" },
};

// In a browser a press would otherwise leave the field, which tidies a half-typed change.
const keepFocus = (event) => event.preventDefault();

/** The keys that the number pads of iOS lack, inside the field of this `label`, whose ref is `input`. */
const ExtraKeys = ({ keys, label, value, input, onChange }) => {
  const styles = useStyles();
  const [entries, setEntries] = useState(0);

  // Otherwise the digits that follow would go to whichever field had the keyboard.
  useEffect(() => {
    if (entries) input.current?.focus();
  }, [entries, input]);

  const handlePress = (key) => {
    onChange(pressKey(value, KEYS[key].types));
    const onlyFlipsSign = key === "±" && /\d/.test(value);
    if (!onlyFlipsSign) setEntries((count) => count + 1);
  };

  return (
    <View style={styles.keys} onMouseDown={keepFocus}>
      {keys.map((key) => (
        <TouchTarget
          key={key}
          aria-label={`${KEYS[key].name} ${label}`}
          onPress={() => handlePress(key)}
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

export default ExtraKeys;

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
