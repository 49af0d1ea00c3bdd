import { useState } from "react";
import FormField from "@components/fields/FormField";
import TextField from "@components/fields/TextField";
import routes from "@config/routes";
import { currencyForm, currencyInput, draftForTypedBalance } from "@core";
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
import ProgrammeCredits from "./ProgrammeCredits";
import ProgrammeSuggestions from "./ProgrammeSuggestions";
import StartingEstimates from "./StartingEstimates";
import ValueAndRuleFields from "./ValueAndRuleFields";

const CurrencyEdit = ({ navigation, route }) => {
  const id = route.params?.currencyId;
  const description = useFocusedSelector(selectDescription, id);
  const { currency, balance, earning } = description ?? {};
  const [shownBalance] = useState(balance);
  const [asksAmount, setAsksAmount] = useState(false);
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
              values.oneOffPoints,
            )
          : {};
      if (replies?.needsAmount) setAsksAmount(true);
      else if (replies)
        await saveAndLeave(saveCurrency, { ...input, ...replies });
    },
  );

  const removal = currency && {
    label: "Delete currency",
    title: `Delete ${currency.name}?`,
    message:
      "Its balance updates, expected changes and transfer links go with it. Trips that use it stay, and will ask for another currency.",
    onConfirm: () =>
      saveAndLeave(removeCurrency, { id }, () => navigation.popTo(routes.tabs)),
  };

  const fields = (
    <ValueAndRuleFields form={form} description={description} today={today} />
  );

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
        placeholder="Airline, hotel or card programme"
        autoCapitalize="words"
      />
      {!id && <ProgrammeSuggestions form={form} />}
      <FormField
        form={form}
        name="balance"
        label="Current balance"
        unit="points"
        changeFrom={shownBalance}
        onFocus={form.sortOut}
      />
      {asksAmount && (
        <FormField
          form={form}
          name="oneOffPoints"
          label="Amount of the one-off"
          unit="points"
          hint="The rest of the change counts as earning."
          autoFocus
        />
      )}
      {earning?.rate === null && (
        <FormField
          form={form}
          name="rateEstimate"
          label="Estimated earning rate"
          unit="a month"
          hint="Used until your updates show a rate. Leave it empty for no estimate."
        />
      )}
      {id ? (
        fields
      ) : (
        <StartingEstimates form={form}>{fields}</StartingEstimates>
      )}
      <ProgrammeCredits form={form} />
    </FormPage>
  );
};

export default CurrencyEdit;
