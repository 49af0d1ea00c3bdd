import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { DownIcon, TickIcon, UpIcon } from "@assets/icons";
import Card from "../cards/Card";
import Copy from "../Copy";
import Tap from "../Tap";
import FieldMessage from "./FieldMessage";
import { fieldStyles } from "./fieldStyles";

/** Picks one of the user's points currencies by id, from a list that unfolds. */
const CurrencyField = ({ label, currencies, value, onChange, error, hint }) => {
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

  return (
    <View style={fieldStyles.field}>
      <Copy look="label">{label}</Copy>
      <Tap
        aria-label={`${label}: ${chosen?.name ?? "none chosen"}`}
        aria-expanded={isOpen}
        onPress={handleToggle}
        style={[fieldStyles.box, styles.row, error && fieldStyles.invalid]}
      >
        <Copy look="lead" style={[styles.name, chosen && styles.chosen]}>
          {chosen?.name ?? "Choose a currency"}
        </Copy>
        <Chevron size={20} color={colors.ink} aria-hidden />
      </Tap>
      {isOpen && (
        <Card style={styles.list}>
          <View role="radiogroup" aria-label={label}>
            {currencies.map(({ id, name }) => (
              <Tap
                key={id}
                role="radio"
                aria-checked={id === value}
                onPress={() => handlePick(id)}
                style={styles.row}
              >
                <Copy style={styles.name}>{name}</Copy>
                {id === value && (
                  <TickIcon size={18} color={colors.ink} aria-hidden />
                )}
              </Tap>
            ))}
          </View>
        </Card>
      )}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

export default CurrencyField;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 12 },
  name: { flex: 1 },
  chosen: { color: colors.ink },
  list: { padding: 2 },
});
