import { useState } from "react";
import { Keyboard, View } from "react-native";
import { AddIcon, DownIcon, TickIcon, UpIcon } from "@assets/icons";
import { themedStyles, useColors } from "@assets/theme";
import Card from "../cards/Card";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";
import FieldMessage from "./FieldMessage";
import { useFieldStyles } from "./fieldStyles";

/** Picks one of the user's points currencies by id, from a list that unfolds. `onAdd` offers a new one. */
const CurrencyField = ({
  label,
  currencies,
  value,
  onChange,
  placeholder = "Choose a currency",
  onAdd,
  error,
  hint,
}) => {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = currencies.find(({ id }) => id === value);
  const Chevron = isOpen ? UpIcon : DownIcon;

  const handleToggle = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  const handlePick = (id) => {
    onChange(id);
    setIsOpen(false);
  };

  const handleAdd = () => {
    setIsOpen(false);
    onAdd();
  };

  return (
    <View style={fieldStyles.field}>
      <StyledText look="label">{label}</StyledText>
      <TouchTarget
        aria-label={`${label}: ${chosen?.name ?? "none chosen"}`}
        aria-expanded={isOpen}
        onPress={handleToggle}
        style={[fieldStyles.box, styles.row, error && fieldStyles.invalid]}
      >
        <StyledText look="lead" style={[styles.name, chosen && styles.chosen]}>
          {chosen?.name ?? placeholder}
        </StyledText>
        <Chevron size={20} color={colors.text} aria-hidden />
      </TouchTarget>
      {isOpen && (
        <Card style={styles.list}>
          <View role="radiogroup" aria-label={label}>
            {currencies.map(({ id, name }) => (
              <TouchTarget
                key={id}
                role="radio"
                aria-checked={id === value}
                onPress={() => handlePick(id)}
                style={styles.row}
              >
                <StyledText style={styles.name}>{name}</StyledText>
                {id === value && (
                  <TickIcon size={18} color={colors.text} aria-hidden />
                )}
              </TouchTarget>
            ))}
          </View>
          {onAdd && (
            <TouchTarget onPress={handleAdd} style={styles.row}>
              <StyledText look="label" style={styles.name}>
                Add currency
              </StyledText>
              <AddIcon size={18} color={colors.text} aria-hidden />
            </TouchTarget>
          )}
        </Card>
      )}
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  );
};

export default CurrencyField;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 12 },
  name: { flex: 1 },
  chosen: { color: colors.text },
  list: { padding: 2 },
}));
