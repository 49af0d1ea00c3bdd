import { useWatch } from "react-hook-form";
import { useDispatch } from "react-redux";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import FormField from "@components/fields/FormField";
import CurrencyField from "@components/fields/CurrencyField";
import MonthField from "@components/fields/MonthField";
import TextField from "@components/fields/TextField";
import SideBySide from "@components/SideBySide";
import routes from "@config/routes";
import { tripForm } from "@core";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectCurrencies, selectTrip } from "@redux/selectors";
import { takeNewId } from "@redux/slices/recordsSlice";
import { removeTrip, saveTrip } from "@redux/thunks/tripThunks";
import FormPage from "../forms/FormPage";
import CashFields from "./CashFields";

const OVERRIDES_NOTE =
  "Changing the currency resets this trip's own rate, value and drift.";

const TripEdit = ({ navigation, route }) => {
  const id = route.params?.tripId;
  const dispatch = useDispatch();
  const trip = useFocusedSelector(selectTrip, id);
  const currencies = useFocusedSelector(selectCurrencies);

  const { form, saveAndLeave } = useEditor(
    tripForm({ trip, currencies }),
    (values, changes) => {
      if (id) return saveAndLeave(saveTrip, { ...changes, id });
      const tripId = dispatch(takeNewId());
      return saveAndLeave(saveTrip, { ...values, newTripId: tripId }, () =>
        navigation.replace(routes.tripResult, { tripId }),
      );
    },
  );
  const currencyId = useWatch({ control: form.control, name: "currencyId" });

  const removal = trip && {
    label: "Delete trip",
    title: `Delete ${trip.name}?`,
    message: "Its saved verdicts stay in the Decision Log.",
    onConfirm: () =>
      saveAndLeave(removeTrip, { id }, () => navigation.popTo(routes.tabs)),
  };

  return (
    <FormPage
      title={id ? "Edit trip" : "Add trip"}
      form={form}
      removal={removal}
    >
      {currencies.length === 0 && (
        <Notice text="A trip is priced in one of your currencies, and you have none yet.">
          <Button
            look="small"
            label="Add currency"
            onPress={() => navigation.navigate(routes.currencyEdit)}
          />
        </Notice>
      )}
      <FormField
        as={TextField}
        form={form}
        name="name"
        label="Name"
        placeholder="Where to"
        autoCapitalize="words"
      />
      <FormField
        as={CurrencyField}
        form={form}
        name="currencyId"
        label="Currency"
        currencies={currencies}
        hint={
          trip && currencyId && currencyId !== trip.currencyId && OVERRIDES_NOTE
        }
      />
      <FormField
        form={form}
        name="awardPoints"
        label="Award price"
        unit="points"
      />
      <CashFields form={form} />
      <SideBySide>
        <FormField
          form={form}
          name="awardInflationPct"
          label="Award inflation"
          unit="%"
          hint="A year. 5% is a starting estimate."
        />
        <FormField
          as={MonthField}
          form={form}
          name="targetMonth"
          label="Target month"
          hint="Optional, as in Sep 2028."
        />
      </SideBySide>
    </FormPage>
  );
};

export default TripEdit;
