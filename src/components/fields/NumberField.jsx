import { useImperativeHandle, useRef } from "react";
import { numberField, readField, tidyField } from "@core";
import ExtraKeys from "./ExtraKeys";
import TextField from "./TextField";

/** The number field that the core knows as `name`. With `changeFrom`, `+750` is added to that. */
const NumberField = ({ name, cashCurrency, changeFrom, ref, ...props }) => {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  const { kind, signed, changeKeys } = numberField(name, cashCurrency);
  const takesChange = Number.isFinite(changeFrom);
  const keys = takesChange ? changeKeys : signed && ["±"];
  const { sum } = takesChange
    ? readField(name, props.value, cashCurrency, changeFrom)
    : {};
  return (
    <TextField
      ref={input}
      inputMode={kind === "points" ? "numeric" : "decimal"}
      tidy={(text) => tidyField(name, text, cashCurrency, changeFrom)}
      accessory={
        keys && (
          <ExtraKeys
            keys={keys}
            label={props.label}
            value={props.value}
            input={input}
            onChange={props.onChange}
          />
        )
      }
      {...props}
      hint={sum ?? props.hint}
    />
  );
};

export default NumberField;
