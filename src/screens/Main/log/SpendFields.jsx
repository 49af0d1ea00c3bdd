import { Fragment } from "react";
import { useWatch } from "react-hook-form";
import FormField from "@components/fields/FormField";
import NumberField from "@components/fields/NumberField";
import Toggle from "@components/fields/Toggle";
import { suggestBalances, tellBalanceBefore } from "@core";

// These fields are named after their place in the booking, and all read as a balance does.
const PointsField = (props) => (
  <NumberField name="balance" unit="points" {...props} />
);

/** What a booking with points took, and the balances that it leaves. */
const SpendFields = ({ form, booking }) => {
  const { own, sources, canResetClock } = booking;
  const updatesBalance = useWatch({
    control: form.control,
    name: "updatesBalance",
  });

  // A new balance follows the amounts until the user types one of their own.
  const followAmount = (name) => (text, previous) => {
    const typed = form.getValues();
    const before = suggestBalances(booking, { ...typed, [name]: previous });
    const after = Object.entries(
      suggestBalances(booking, { ...typed, [name]: text }),
    );
    form.fill(
      Object.fromEntries(
        after.filter(([field]) => typed[field] === before[field]),
      ),
    );
  };

  const amountField = (name, label) => (
    <FormField
      as={PointsField}
      form={form}
      name={name}
      label={label}
      onChange={followAmount(name)}
    />
  );
  const balanceField = (account) => (
    <FormField
      as={PointsField}
      form={form}
      name={account.balanceField}
      label={sources.length ? `New ${account.name} balance` : "New balance"}
      hint={tellBalanceBefore(account)}
    />
  );

  return (
    <>
      {amountField("actualAwardPoints", "Points paid")}
      <FormField
        as={Toggle}
        form={form}
        name="updatesBalance"
        label={
          sources.length
            ? "Update my balances"
            : `Update my ${own.name} balance`
        }
      />
      {updatesBalance && (
        <>
          {sources.map((source) => (
            <Fragment key={source.sentField}>
              {amountField(source.sentField, `Sent from ${source.name}`)}
              {balanceField(source)}
            </Fragment>
          ))}
          {sources.length > 0 &&
            amountField("received", `Received in ${own.name}`)}
          {balanceField(own)}
          {canResetClock && (
            <FormField
              as={Toggle}
              form={form}
              name="countsAsActivity"
              label="Counts as activity against expiry"
            />
          )}
        </>
      )}
    </>
  );
};

export default SpendFields;
