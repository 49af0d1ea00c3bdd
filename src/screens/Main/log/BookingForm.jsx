import { useNavigation } from "@react-navigation/native";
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
  tellMatch,
  tellBooked,
  tellBooking,
} from "@core";
import { useDialog } from "@hooks/useDialog";
import { useEditor } from "@hooks/useEditor";
import { recordBooking } from "@redux/thunks/verdictThunks";
import FormPage from "../forms/FormPage";
import SpendFields from "./SpendFields";

const PAYMENTS = [
  { value: false, label: "Points" },
  { value: true, label: "Cash" },
];

const BookingForm = ({ booking }) => {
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
