import { useWatch } from "react-hook-form";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import FormField from "@components/fields/FormField";
import TextField from "@components/fields/TextField";
import SideBySide from "@components/SideBySide";
import WrappingRow from "@components/WrappingRow";
import {
  cashCode,
  sortOutPrices,
  tellCashFields,
  textsForCurrency,
} from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign, selectSettings } from "@redux/selectors";

/** A trip's cash price and taxes, their currency and, when it is foreign, its manual rate. */
const CashFields = ({ form, trip }) => {
  const settings = useFocusedSelector(selectSettings);
  const dollarSign = useFocusedSelector(selectDollarSign);
  const typed = useWatch({ control: form.control });
  const stored = { trip, settings };
  const { code, unit, rate, preview } = tellCashFields(
    typed,
    settings,
    dollarSign,
  );
  const { question } = sortOutPrices(typed, stored) ?? {};
  const price = { form, unit, cashCurrency: code, onBlur: form.sortOut };

  const handleCode = (text, previous) =>
    form.fill(
      textsForCurrency(
        cashCode(text),
        { ...form.getValues(), cashCurrency: previous },
        stored,
      ),
    );

  return (
    <>
      <FormField
        as={TextField}
        form={form}
        name="cashCurrency"
        label="Cash currency"
        autoCapitalize="characters"
        selectTextOnFocus
        tidy={cashCode}
        onChange={handleCode}
      />
      <SideBySide>
        <FormField
          {...price}
          name="cashPrice"
          label="Cash price"
          hint="If you paid with no points."
        />
        <FormField
          {...price}
          name="taxesCash"
          label="Taxes and fees"
          placeholder="0"
          hint="Paid on top of the points."
        />
      </SideBySide>
      {question && (
        <Notice tone="warning" title={question.title} text={question.message}>
          <WrappingRow>
            {question.choices.map(({ label, value }) => (
              <Button
                key={label}
                look="small"
                label={label}
                onPress={() => form.fill(value)}
              />
            ))}
          </WrappingRow>
        </Notice>
      )}
      {rate && <FormField form={form} name="fxToUsd" {...rate} />}
      {preview && <Notice {...preview} />}
    </>
  );
};

export default CashFields;
