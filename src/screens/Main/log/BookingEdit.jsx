import { useState } from "react";
import { useStore } from "react-redux";
import { selectBooking } from "@redux/selectors";
import MissingRecordPage from "../storage/MissingRecordPage";
import BookingForm from "./BookingForm";

const BookingEdit = ({ route }) => {
  const store = useStore();
  // Read once: saving changes the plan, and may remove the trip.
  const [booking] = useState(() =>
    selectBooking(store.getState(), route.params.tripId),
  );
  return booking ? (
    <BookingForm opened={booking} />
  ) : (
    <MissingRecordPage noun="trip" />
  );
};

export default BookingEdit;
