import { memo, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { numberField, SOURCES, writeNumber } from "@core";
import Button from "../Button";
import Pill from "../cards/Pill";
import NumberField from "../fields/NumberField";
import { useTyping } from "./useTyping";

/** `act` stays the same function, so that the button is not redrawn for each key. */
const RowAction = memo(({ act, does, ...words }) => (
  <Button
    {...words}
    look="small"
    onPress={() => act(does)}
    style={styles.action}
  />
));

/** An assumption, edited in place. An override has `resetTo`, the figure that it replaces. */
const AssumptionRow = (row) => {
  const {
    label,
    value,
    result,
    inputUnit,
    note,
    source,
    edit,
    resetTo,
    cashCurrency,
  } = row;
  const typing = useTyping(row);
  const act = useLatestCallback((does) => typing[does]());
  const isFocused = useRef(false);
  const tag = useMemo(
    () => <Pill text={SOURCES[source]} tone={resetTo ? "warning" : "plain"} />,
    [source, resetTo],
  );

  const handleChange = (text) => {
    typing.change(text);
    // The ± key works without the field being entered, so it will never be left.
    if (!isFocused.current) typing.finish();
  };

  const handleBlur = () => {
    isFocused.current = false;
    typing.finish();
  };

  return (
    <>
      <NumberField
        name={edit}
        cashCurrency={cashCurrency}
        label={label}
        tag={tag}
        unit={inputUnit}
        placeholder={value === null ? result : undefined}
        value={
          typing.text ??
          writeNumber(value, numberField(edit, cashCurrency).kind)
        }
        error={typing.error}
        hint={note}
        tidy={undefined}
        selectTextOnFocus
        onChange={handleChange}
        onFocus={() => (isFocused.current = true)}
        onBlur={handleBlur}
      />
      {typing.unsaved && (
        <RowAction
          label="Try again"
          name={`Try saving ${label} again`}
          act={act}
          does="retry"
        />
      )}
      {typing.putBackTo && (
        <RowAction
          label={`Put back ${typing.putBackTo}`}
          name={`Put back ${typing.putBackTo} as ${label}`}
          act={act}
          does="putBack"
        />
      )}
      {resetTo && (
        <RowAction
          label={`Reset to ${resetTo}`}
          name={`Reset ${label} to ${resetTo}`}
          act={act}
          does="reset"
        />
      )}
    </>
  );
};

export default AssumptionRow;

const styles = StyleSheet.create({
  action: { alignSelf: "flex-start" },
});
