import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { numberField, readField, SOURCES, writeNumber } from "@core";
import Button from "../Button";
import Pill from "../cards/Pill";
import NumberField from "../fields/NumberField";

/**
 * An assumption, edited in place. Each valid keystroke is saved at once, so leaving loses
 * nothing. Other text stays here with its message, and the figures keep the last good value.
 */
const AssumptionRow = ({
  label,
  value,
  result,
  inputUnit,
  note,
  source,
  edit,
  resetTo,
  cashCurrency,
  onEdit,
}) => {
  const [draft, setDraft] = useState(null);
  const before = useRef(null);
  const stored = writeNumber(value, numberField(edit, cashCurrency).kind);

  const save = (text, next) =>
    onEdit(edit, next).catch((error) =>
      setDraft({ text, problem: `Not saved: ${error.message}` }),
    );

  const handleChange = (text) => {
    const { value: typed, problem } = readField(edit, text, cashCurrency);
    setDraft({ text, problem });
    if (!problem) save(text, typed);
  };

  const handleFocus = () => {
    if (!draft?.problem)
      before.current = {
        text: stored,
        value:
          source === "override" || !edit.endsWith("Override")
            ? value
            : undefined,
      };
  };

  const restore = (next) => {
    setDraft(null);
    save(stored, next);
  };

  // Backspacing through "60,000" saves 60 and then 6 on the way, so there is a way back.
  const undo =
    draft?.problem && before.current?.text && before.current.text !== stored
      ? before.current
      : null;

  return (
    <View style={styles.row}>
      <NumberField
        name={edit}
        cashCurrency={cashCurrency}
        label={label}
        tag={
          <Pill
            text={SOURCES[source]}
            tone={source === "override" ? "warning" : "plain"}
          />
        }
        unit={inputUnit}
        placeholder={value === null ? result : undefined}
        value={draft?.text ?? stored}
        error={
          draft?.problem &&
          (value === null
            ? draft.problem
            : `${draft.problem} Still using ${result}.`)
        }
        hint={note}
        tidy={undefined}
        selectTextOnFocus
        onChange={handleChange}
        onFocus={handleFocus}
        onBlur={() =>
          setDraft((current) => (current?.problem ? current : null))
        }
      />
      {undo && (
        <Button
          look="small"
          label={`Put back ${undo.text}`}
          onPress={() => restore(undo.value)}
          style={styles.action}
        />
      )}
      {resetTo && (
        <Button
          look="small"
          label={`Reset to ${resetTo}`}
          name={`Reset ${label} to ${resetTo}`}
          onPress={() => restore(undefined)}
          style={styles.action}
        />
      )}
    </View>
  );
};

export default AssumptionRow;

const styles = StyleSheet.create({
  row: { gap: 6 },
  action: { alignSelf: "flex-start" },
});
