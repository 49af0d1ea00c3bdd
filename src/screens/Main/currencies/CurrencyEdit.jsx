import { useWatch } from "react-hook-form";
import FormField from "@components/fields/FormField";
import DayField from "@components/fields/DayField";
import Segments from "@components/fields/Segments";
import TextField from "@components/fields/TextField";
import routes from "@config/routes";
import { currencyForm, startingDriftText, updateForTypedBalance } from "@core";
import { useDropQuestion } from "@hooks/useDropQuestion";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import {
  selectDescription,
  selectToday,
  selectUpdates,
} from "@redux/selectors";
import { removeCurrency, saveCurrency } from "@redux/thunks/currencyThunks";
import FormPage from "../forms/FormPage";

const KINDS = [
  { value: "airline", label: "Airline" },
  { value: "hotel", label: "Hotel" },
  { value: "bank", label: "Bank" },
];

const EXPIRY_RULES = [
  { value: "none", label: "None" },
  { value: "fixed", label: "Fixed date" },
  { value: "inactivity", label: "Inactivity" },
];

const CurrencyEdit = ({ navigation, route }) => {
  const id = route.params?.currencyId;
  const { currency, balance } = useFocusedSelector(selectDescription, id) ?? {};
  const updates = useFocusedSelector(selectUpdates, id);
  const today = useFocusedSelector(selectToday);
  const askAboutDrop = useDropQuestion(updates);

  const { form, saveAndLeave } = useEditor(
    currencyForm({ currency, balance, today }),
    async (values, changes) => {
      const fields = id ? changes : values;
      // A balance that was only respelled is no new update.
      if (fields.balance === undefined || fields.balance === balance) {
        return saveAndLeave(saveCurrency, {
          ...fields,
          id,
          balance: undefined,
        });
      }
      const isRedemption = await askAboutDrop(
        updateForTypedBalance(updates, fields.balance, today),
      );
      if (isRedemption !== undefined)
        await saveAndLeave(saveCurrency, { ...fields, id, isRedemption });
    },
  );
  const expiryType = useWatch({ control: form.control, name: "expiryType" });

  const handleKind = (kind, previous) => {
    if (
      !id &&
      form.getValues("annualDriftPct") === startingDriftText(previous)
    ) {
      form.setValue("annualDriftPct", startingDriftText(kind));
    }
  };

  const removal = currency && {
    label: "Delete currency",
    title: `Delete ${currency.name}?`,
    message:
      "Its balance updates and transfer links go with it. Trips that use it stay, and will ask for another currency.",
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
      />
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
            hint="The last day you earned or spent. Leave it empty if you do not know."
            today={today}
            latest={today}
          />
        </>
      )}
    </FormPage>
  );
};

export default CurrencyEdit;
