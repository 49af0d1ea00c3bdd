import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import FormField from "@components/fields/FormField";
import MonthField from "@components/fields/MonthField";
import Segments from "@components/fields/Segments";
import Toggle from "@components/fields/Toggle";
import StyledText from "@components/StyledText";
import {
  bookingForm,
  bookingFromForm,
  expectedAs,
  followBalances,
  followRecords,
  tellMatch,
  tellBooked,
  tellBooking,
} from "@core";
import { useDialog } from "@hooks/useDialog";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectRecords } from "@redux/selectors";
import { recordBooking } from "@redux/thunks/verdictThunks";
import FormPage from "../forms/FormPage";
import SpendFields from "./SpendFields";

const PAYMENTS = [
  { value: false, label: "Points" },
  { value: true, label: "Cash" },
];

const BookingForm = ({ opened }) => {
  const [booking, setBooking] = useState(opened);
  const records = useFocusedSelector(selectRecords);
  const navigation = useNavigation();
  const { ask } = useDialog();
  const { form, saveAndLeave } = useEditor(
    bookingForm(booking),
    async (values) => {
      const input = bookingFromForm(booking, values);
      for (const update of input.updates) {
        const expected = expectedAs(booking, update);
        const isIt = expected ? await ask(tellMatch(expected)) : false;
        if (isIt === undefined) return;
        if (isIt) update.closesChangeId = expected.id;
      }
      await saveAndLeave(
        recordBooking,
        input,
        input.removesTrip ? navigation.popToTop : navigation.goBack,
        tellBooked(booking, input),
      );
    },
  );

  useEffect(() => {
    // The booking's own save is not a change to follow.
    if (form.isSaving()) return;
    const next = followRecords(booking, records);
    const typed = form.getValues();
    form.fill(followBalances([booking, typed], [next, typed]));
    setBooking(next);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only new records move a balance
  }, [records]);

  const paidCash = useWatch({ control: form.control, name: "paidCash" });

  return (
    <FormPage title="I booked this" form={form}>
      <StyledText look="muted">{tellBooking(booking)}</StyledText>
      <FormField
        as={Segments}
        form={form}
        name="paidCash"
        label="Paid with"
        options={PAYMENTS}
      />
      {booking.verdicts.length > 0 && (
        <FormField
          as={MonthField}
          form={form}
          name="actualMonth"
          label="Booking month"
          hint="When you booked, not when you travel."
        />
      )}
      {!paidCash && <SpendFields form={form} booking={booking} />}
      <FormField
        as={Toggle}
        form={form}
        name="removesTrip"
        label="Remove this trip from my list"
      />
    </FormPage>
  );
};

export default BookingForm;
