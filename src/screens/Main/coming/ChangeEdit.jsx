import { useState } from "react";
import { useStore } from "react-redux";
import FormField from "@components/fields/FormField";
import Segments from "@components/fields/Segments";
import { comingForm } from "@core";
import { useEditor } from "@hooks/useEditor";
import {
  selectDescription,
  selectExpectedChange,
  selectPlan,
  selectToday,
  selectTrip,
  selectVisibleTrips,
} from "@redux/selectors";
import { removeExpectedChange } from "@redux/thunks/currencyThunks";
import { removePriceChange, saveComing } from "@redux/thunks/tripThunks";
import FormPage from "../forms/FormPage";
import ComingFields from "./ComingFields";
import ComingTrial from "./ComingTrial";

const POINTS_KINDS = [
  { value: "arrive", label: "Arriving" },
  { value: "spend", label: "Spending" },
  { value: "expire", label: "Expiring" },
];
const ALL_KINDS = [...POINTS_KINDS, { value: "price", label: "New price" }];

/** What the form opens with: the change being edited, and the trips and currencies that it could be for. */
const readOpening = (state, { currencyId, tripId, changeId, priceDate }) => {
  const trip = selectTrip(state, tripId);
  const price = trip?.priceChanges?.find(({ date }) => date === priceDate);
  return {
    today: selectToday(state),
    change: price
      ? { ...price, kind: "price" }
      : selectExpectedChange(state, changeId),
    trips: trip
      ? [trip]
      : selectVisibleTrips(state).shown.filter(
          (each) => each.currencyId === currencyId,
        ),
    currencies: selectPlan(state, tripId)?.scenario.accounts ?? [],
  };
};

const ChangeEdit = ({ route }) => {
  const { currencyId, changeId: id, priceDate: oldDate } = route.params;
  const store = useStore();
  const [{ today, change, trips, currencies }] = useState(() =>
    readOpening(store.getState(), route.params),
  );
  const tripId = trips[0]?.id;
  const identify = (values) => ({ ...values, id, oldDate });

  const definition = comingForm({
    change,
    kind: POINTS_KINDS.find(({ value }) => value === route.params.kind)?.value,
    currencyId,
    tripId,
    today,
    tripOf: (chosen) => trips.find((trip) => trip.id === chosen),
    descriptionOf: (chosen) => selectDescription(store.getState(), chosen),
  });
  const { form, saveAndLeave } = useEditor(definition, (values, changes) =>
    saveAndLeave(
      saveComing,
      identify(id ? changes : values),
      undefined,
      change ? "Saved" : "Added",
    ),
  );

  const removal = change && {
    label: "Delete this change",
    title: "Delete this change?",
    message: "Your plans will no longer count it.",
    onConfirm: () =>
      id
        ? saveAndLeave(removeExpectedChange, { id })
        : saveAndLeave(removePriceChange, { tripId, oldDate }),
  };

  return (
    <FormPage
      title={change ? "Edit what is coming" : "Add what is coming"}
      form={form}
      removal={removal}
    >
      {change?.kind !== "price" && (
        <FormField
          as={Segments}
          form={form}
          name="kind"
          label="What is it?"
          options={tripId && !change ? ALL_KINDS : POINTS_KINDS}
          onChange={() => form.clearErrors()}
        />
      )}
      <ComingFields
        form={form}
        trips={trips}
        currencies={currencies}
        oldDate={oldDate}
        today={today}
      />
      <ComingTrial form={form} definition={definition} identify={identify} />
    </FormPage>
  );
};

export default ChangeEdit;
