import { useState } from "react";
import { useWatch } from "react-hook-form";
import FormField from "@components/fields/FormField";
import DayField from "@components/fields/DayField";
import Segments from "@components/fields/Segments";
import TextField from "@components/fields/TextField";
import routes from "@config/routes";
import {
  currencyForm,
  currencyInput,
  draftForTypedBalance,
  driftForKind,
  formatDay,
} from "@core";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import {
  selectCurrencies,
  selectDescription,
  selectToday,
} from "@redux/selectors";
import { removeCurrency, saveCurrency } from "@redux/thunks/currencyThunks";
import { useUpdateQuestions } from "../balances/useUpdateQuestions";
import FormPage from "../forms/FormPage";

const KINDS = [
  { value: "airline", label: "Airline" },
  { value: "hotel", label: "Hotel" },
  { value: "bank", label: "Bank" },
];

const EXPIRY_RULES = [
  { value: "unknown", label: "Not sure" },
  { value: "none", label: "None" },
  { value: "fixed", label: "Fixed date" },
  { value: "inactivity", label: "Inactivity" },
];

const CurrencyEdit = ({ navigation, route }) => {
  const id = route.params?.currencyId;
  const description = useFocusedSelector(selectDescription, id);
  const { currency, balance, earning, lastActivityDate } = description ?? {};
  const [shownBalance] = useState(balance);
  const others = useFocusedSelector(selectCurrencies).filter(
    (other) => other.id !== id,
  );
  const today = useFocusedSelector(selectToday);
  const { askAboutDraft } = useUpdateQuestions(description);

  const { form, saveAndLeave } = useEditor(
    currencyForm({ currency, balance: shownBalance, others, today }),
    async (values, changes) => {
      const input = currencyInput({ id, shownBalance, values, changes });
      const replies =
        description && "balance" in input
          ? await askAboutDraft(
              draftForTypedBalance(description.updates, input.balance, today),
            )
          : {};
      if (replies) await saveAndLeave(saveCurrency, { ...input, ...replies });
    },
  );
  const expiryType = useWatch({ control: form.control, name: "expiryType" });
  const updateIsLastActivity =
    lastActivityDate && lastActivityDate !== currency.lastActivityDate;

  const handleKind = (kind) => form.fill(driftForKind(form.getValues(), kind));

  const handleDrift = (text, previous) => {
    if (text !== previous) form.setValue("driftIsEstimate", false);
  };

  const removal = currency && {
    label: "Delete currency",
    title: `Delete ${currency.name}?`,
    message:
      "Its balance updates, expected changes and transfer links go with it. Trips that use it stay, and will ask for another currency.",
    onConfirm: () =>
      saveAndLeave(removeCurrency, { id }, () => navigation.popTo(routes.tabs)),
  };

  return (
    <FormPage
      title={id ? "Edit currency" : "Add currency"}
      form={form}
      removal={removal}
    >
      <FormField
        as={TextField}
        form={form}
        name="name"
        label="Name"
        placeholder="Programme"
        autoCapitalize="words"
      />
      <FormField
        as={Segments}
        form={form}
        name="kind"
        label="Kind"
        options={KINDS}
        onChange={handleKind}
      />
      <FormField
        form={form}
        name="balance"
        label="Current balance"
        unit="points"
        changeFrom={shownBalance}
      />
      {earning?.rate === null && (
        <FormField
          form={form}
          name="rateEstimate"
          label="Estimated earning rate"
          unit="a month"
          hint="Used until your updates show a rate. Leave it empty for no estimate."
        />
      )}
      <FormField
        form={form}
        name="cppCents"
        label="Cents per point"
        unit="¢"
        hint="What one point is worth to you, such as 1.3. Travel sites publish a valuation for each programme."
      />
      <FormField
        form={form}
        name="annualDriftPct"
        label="Annual drift"
        unit="% a year"
        hint="The value that a point loses. It starts as a rough estimate; negative means that it gains."
        onChange={handleDrift}
      />
      <FormField
        as={Segments}
        form={form}
        name="expiryType"
        label="Expiry rule"
        options={EXPIRY_RULES}
      />
      {expiryType === "fixed" && (
        <FormField
          as={DayField}
          form={form}
          name="expiryDate"
          label="Expiry date"
          today={today}
        />
      )}
      {expiryType === "inactivity" && (
        <>
          <FormField
            form={form}
            name="inactivityMonths"
            label="Months of inactivity"
            unit="months"
          />
          <FormField
            as={DayField}
            form={form}
            name="lastActivityDate"
            label="Last activity date"
            hint={
              updateIsLastActivity
                ? `Your update of ${formatDay(lastActivityDate)} counts as activity too. The later date is used.`
                : "The last day you earned or spent. Leave it empty if you do not know."
            }
            today={today}
            latest={today}
          />
        </>
      )}
    </FormPage>
  );
};

export default CurrencyEdit;
