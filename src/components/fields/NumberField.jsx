import { useEffect, useImperativeHandle, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { numberField, pressKey, readField, tidyField } from "@core";
import ExtraKeys from "./ExtraKeys";
import TextField from "./TextField";

const SIGN_KEY = ["±"];

/**
 * The number field that the core knows as `name`. With `changeFrom`, `+750` is added to that.
 * A sign key replaces a value that `isFilledIn`, as the first typed key does.
 */
const NumberField = ({
  name,
  cashCurrency,
  changeFrom,
  isFilledIn = false,
  hasRoomForKeys = true,
  accessory,
  ref,
  ...props
}) => {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  const { kind, signed, changeKeys } = numberField(name, cashCurrency);
  const takesChange = Number.isFinite(changeFrom);
  const keys =
    hasRoomForKeys && (takesChange ? changeKeys : signed && SIGN_KEY);
  const { sum } = takesChange
    ? readField(name, props.value, cashCurrency, changeFrom)
    : {};

  const [entries, setEntries] = useState(0);
  // Otherwise the digits that follow would go to whichever field had the keyboard.
  useEffect(() => {
    if (entries) input.current?.focus();
  }, [entries]);

  const handleKey = useLatestCallback((key) => {
    const text = isFilledIn ? "" : props.value;
    props.onChange(pressKey(text, key === "±" ? "−" : key));
    const onlyFlipsSign = key === "±" && /\d/.test(text);
    if (!onlyFlipsSign) setEntries((count) => count + 1);
  });

  return (
    <TextField
      ref={input}
      inputMode={kind === "points" ? "numeric" : "decimal"}
      tidy={(text) => tidyField(name, text, cashCurrency, changeFrom)}
      accessory={
        keys ? (
          <>
            <ExtraKeys keys={keys} label={props.label} onPress={handleKey} />
            {accessory}
          </>
        ) : (
          accessory
        )
      }
      {...props}
      hint={sum ?? props.hint}
    />
  );
};

export default NumberField;
