import { useWatch } from "react-hook-form";
import Notice from "@components/cards/Notice";
import FormField from "@components/fields/FormField";
import TextField from "@components/fields/TextField";
import SideBySide from "@components/SideBySide";
import {
  cachedRateFor,
  cashCode,
  exchangePreview,
  formatDay,
  isForeignCode,
  readField,
  respellPrice,
  writeNumber,
} from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign, selectSettings } from "@redux/selectors";

/** A trip's cash price and taxes, their currency and, when it is foreign, its manual rate. */
const CashFields = ({ form }) => {
  const settings = useFocusedSelector(selectSettings);
  const dollarSign = useFocusedSelector(selectDollarSign);
  const [typedCode, cashPrice, fxToUsd] = useWatch({
    control: form.control,
    name: ["cashCurrency", "cashPrice", "fxToUsd"],
  });
  const cashCurrency = cashCode(typedCode);
  const isForeign = isForeignCode(cashCurrency);
  const cached = cachedRateFor(settings, cashCurrency);
  const preview =
    isForeign &&
    exchangePreview({ cashCurrency, cashPrice, fxToUsd }, dollarSign);

  // A rate belongs to one currency, so it never survives a change of currency.
  const handleCode = (text, previous) => {
    const code = cashCode(text);
    if (code === cashCode(previous)) return;
    const saved = form.formState.defaultValues;
    const rate =
      code === saved.cashCurrency
        ? saved.fxToUsd
        : writeNumber(cachedRateFor(settings, code)?.rate, "decimal");
    form.setValue("fxToUsd", rate, { shouldDirty: true });
    form.clearErrors("fxToUsd");
    for (const name of ["cashPrice", "taxesCash"]) {
      form.setValue(
        name,
        respellPrice(form.getValues(name), cashCode(previous), code),
      );
    }
  };

  const usesCached =
    cached && readField("fxToUsd", fxToUsd).value === cached.rate;
  const unit = isForeign || cashCurrency === "USD" ? cashCurrency : undefined;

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
          form={form}
          name="cashPrice"
          cashCurrency={cashCurrency}
          label="Cash price"
          unit={unit}
          hint="If you paid with no points."
        />
        <FormField
          form={form}
          name="taxesCash"
          cashCurrency={cashCurrency}
          label="Taxes and fees"
          unit={unit}
          placeholder="0"
          hint="Paid on top of the points."
        />
      </SideBySide>
      {isForeign && (
        <FormField
          form={form}
          name="fxToUsd"
          label={`US dollars per 1 ${cashCurrency}`}
          hint={
            usesCached
              ? `The rate that you saved on ${formatDay(cached.date)}.`
              : "Typed by hand: the app fetches no rates."
          }
        />
      )}
      {preview && <Notice title={preview} />}
    </>
  );
};

export default CashFields;
