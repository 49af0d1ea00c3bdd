import { useRef } from "react";
import { useWatch } from "react-hook-form";
import DayField from "@components/fields/DayField";
import FormField from "@components/fields/FormField";
import SheetInput from "@components/fields/SheetInput";
import { readField, tidyField } from "@core";

const BalanceAndDateFields = ({ form, definition }) => {
  const date = useWatch({ control: form.control, name: "date" });
  const { changeFrom, hint } = definition.balanceField(date);
  const typedChange = useRef(null);

  // Leaving the field turns `+750` into a balance, which another date would make wrong.
  const handleBalance = (text, previous) => {
    const field = ["balance", previous, undefined, changeFrom];
    const wasTidied = readField(...field).sum && tidyField(...field) === text;
    typedChange.current = wasTidied ? previous : null;
  };

  const handleDate = () => {
    if (typedChange.current) form.fill({ balance: typedChange.current });
  };

  return (
    <>
      <FormField
        form={form}
        name="balance"
        label="New balance"
        unit="points"
        hint={hint}
        changeFrom={changeFrom}
        Input={SheetInput}
        onChange={handleBalance}
      />
      <FormField
        as={DayField}
        form={form}
        name="date"
        label="Date"
        today={definition.day}
        latest={definition.day}
        Input={SheetInput}
        onChange={handleDate}
      />
    </>
  );
};

export default BalanceAndDateFields;
