import { useWatch } from "react-hook-form";
import CurrencyField from "@components/fields/CurrencyField";
import DayField from "@components/fields/DayField";
import FormField from "@components/fields/FormField";
import MonthField from "@components/fields/MonthField";
import TextField from "@components/fields/TextField";
import SideBySide from "@components/SideBySide";
import StyledText from "@components/StyledText";
import { formatPoints, priceBefore } from "@core";

const HINTS = {
  arrive:
    "A one-off, such as a card bonus, on top of what you earn each month.",
  spend: "Points that you plan to use on something else.",
  expire:
    "A part of today's balance that goes on its own date, whatever you do.",
};

const EXAMPLES = {
  arrive: "Card bonus",
  spend: "Hotel night",
  expire: "Miles from 2024",
};

/** The fields of the chosen kind. A trip or a currency is asked for only when there is a choice. */
const ComingFields = ({ form, trips, currencies, oldDate, today }) => {
  const [kind, tripId, dateText] = useWatch({
    control: form.control,
    name: ["kind", "tripId", "date"],
  });
  const tripField = trips.length > 1 && (
    <FormField
      as={CurrencyField}
      form={form}
      name="tripId"
      label={kind === "price" ? "Trip" : "Try it on"}
      currencies={trips}
    />
  );

  if (kind === "price") {
    const price = priceBefore(
      trips.find(({ id }) => id === tripId),
      { dateText, oldDate, today },
    );
    return (
      <>
        {tripField}
        <FormField
          form={form}
          name="awardPoints"
          label="New award price"
          changeFrom={price}
          hint={`Until then it is ${formatPoints(price)}. Type the new price, or a change such as +20%.`}
        />
        <FormField
          as={DayField}
          form={form}
          name="date"
          label="From"
          hint="The first day of the new price."
          today={today}
        />
      </>
    );
  }

  const pointsField = (
    <FormField form={form} name="changePoints" label="Points" />
  );
  return (
    <>
      <StyledText look="muted">{HINTS[kind]}</StyledText>
      {currencies.length > 1 && (
        <FormField
          as={CurrencyField}
          form={form}
          name="currencyId"
          label="Programme"
          currencies={currencies}
        />
      )}
      {kind === "expire" ? (
        <>
          {pointsField}
          <FormField
            as={DayField}
            form={form}
            name="date"
            label="Last day"
            today={today}
          />
        </>
      ) : (
        <SideBySide>
          {pointsField}
          <FormField as={MonthField} form={form} name="month" label="Month" />
        </SideBySide>
      )}
      <FormField
        as={TextField}
        form={form}
        name="label"
        label="Name (optional)"
        placeholder={EXAMPLES[kind]}
      />
      {tripField}
    </>
  );
};

export default ComingFields;
