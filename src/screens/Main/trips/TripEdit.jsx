import { useDispatch } from "react-redux";
import FormField from "@components/fields/FormField";
import FormFoldout from "@components/fields/FormFoldout";
import MonthField from "@components/fields/MonthField";
import TextField from "@components/fields/TextField";
import routes from "@config/routes";
import {
  changedTripFields,
  INFLATION_HINT,
  newTripFields,
  tripForm,
} from "@core";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectRecords, selectToday, selectTrip } from "@redux/selectors";
import { takeNewId } from "@redux/slices/recordsSlice";
import { removeTrip, saveTrip } from "@redux/thunks/tripThunks";
import FormPage from "../forms/FormPage";
import CashFields from "./CashFields";
import PayWithField from "./PayWithField";

const TripEdit = ({ navigation, route }) => {
  const id = route.params?.tripId;
  const dispatch = useDispatch();
  const trip = useFocusedSelector(selectTrip, id);
  const records = useFocusedSelector(selectRecords);
  const today = useFocusedSelector(selectToday);

  const addTrip = (fields) => {
    const tripId = dispatch(takeNewId());
    return saveAndLeave(saveTrip, { ...fields, newTripId: tripId }, () =>
      navigation.replace(routes.tripResult, { tripId }),
    );
  };

  const { form, saveAndLeave } = useEditor(
    tripForm({ trip, records, today }),
    (values, changes) =>
      id
        ? saveAndLeave(saveTrip, {
            ...changedTripFields(values, changes, trip),
            id,
          })
        : addTrip(newTripFields(values, changes)),
  );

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
      <FormField
        as={TextField}
        form={form}
        name="name"
        label="Name"
        placeholder="Where to"
        autoCapitalize="words"
      />
      <PayWithField form={form} trip={trip} currencies={records.currencies} />
      <FormField
        form={form}
        name="awardPoints"
        label="Award price"
        unit="points"
        hint="Each price is the total, for all travellers and both ways."
        onBlur={form.sortOut}
      />
      <CashFields form={form} trip={trip} />
      <FormField
        form={form}
        name="awardInflationPct"
        label="Award inflation"
        unit="% a year"
        hint={INFLATION_HINT}
      />
      <FormField
        as={MonthField}
        form={form}
        name="targetMonth"
        label="Target month to book by"
        placeholder="Optional, as in Sep 2028"
        hint="When you want to book, not to travel. Flights go on sale about 11 months ahead."
      />
      <FormFoldout
        form={form}
        names={["pointsForgone"]}
        title="Would paying cash earn points?"
      >
        <FormField
          form={form}
          name="pointsForgone"
          label="Points you would earn"
          unit="points"
          hint="What the paid ticket or stay would earn. An award earns none, so these count as part of its price."
        />
      </FormFoldout>
    </FormPage>
  );
};

export default TripEdit;
