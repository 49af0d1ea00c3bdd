import { memo, useState } from "react";
import { View } from "react-native";
import { sized, themedStyles, typeStyles, useColors } from "@assets/theme";
import StyledText from "../StyledText";
import FieldMessage from "./FieldMessage";
import { useFieldStyles } from "./fieldStyles";
import PlainInput from "./PlainInput";

const Head = memo(({ label, tag }) => {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <StyledText look="label" style={styles.label}>
        {label}
      </StyledText>
      {tag}
    </View>
  );
});

/** `tidy` rewrites the text as it was understood once the user leaves the field. */
const TextField = ({
  label,
  tag,
  unit,
  hint,
  error,
  value,
  onChange,
  onFocus,
  onBlur,
  tidy,
  accessory,
  selectTextOnFocus = false,
  Input = PlainInput,
  ...inputProps
}) => {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [entered, setEntered] = useState(null);
  // Android would otherwise select all again when the field next moves, and the next key would erase the entry.
  const isBeingTyped = entered !== null && entered.value !== value;

  const handleFocus = () => {
    setEntered({ value });
    onFocus?.();
  };

  const handleBlur = () => {
    setEntered(null);
    const tidied = tidy ? tidy(value) : value;
    if (tidied !== value) onChange(tidied);
    onBlur?.();
  };

  return (
    <View style={fieldStyles.field}>
      <Head label={label} tag={tag} />
      <View
        style={[
          fieldStyles.box,
          entered && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          selectTextOnFocus={selectTextOnFocus && !isBeingTyped}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          placeholderTextColor={colors.mutedText}
          style={styles.input}
          {...inputProps}
        />
        {unit ? (
          <StyledText
            look="caption"
            style={accessory ? undefined : styles.lastInBox}
          >
            {unit}
          </StyledText>
        ) : null}
        {accessory}
      </View>
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  );
};

export default TextField;

const useStyles = themedStyles((colors) => ({
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 6,
  },
  label: { flexShrink: 1 },
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    ...typeStyles(colors).body,
    fontSize: sized(16).fontSize,
    lineHeight: undefined,
    flex: 1,
    minWidth: 44,
    minHeight: 45,
    paddingLeft: 12,
    paddingRight: 4,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  lastInBox: { paddingRight: 10 },
}));
