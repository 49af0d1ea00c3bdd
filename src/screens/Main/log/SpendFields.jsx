import { Fragment } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import FormField from "@components/fields/FormField";
import NumberField from "@components/fields/NumberField";
import Toggle from "@components/fields/Toggle";
import StyledText from "@components/StyledText";
import { followBalances, tellBalanceBefore } from "@core";

// These fields are named after their place in the booking, and all read as a balance does.
const PointsField = (props) => (
  <NumberField name="balance" unit="points" {...props} />
);

/** What a booking with points took, and the balances that it leaves. */
const SpendFields = ({ form, booking }) => {
  const { own, sources } = booking;
  const updatesBalance = useWatch({
    control: form.control,
    name: "updatesBalance",
  });

  // A new balance follows the amounts until the user types one of their own.
  const followAmount = (name) => (text, previous) => {
    const typed = form.getValues();
    form.fill(
      followBalances(
        [booking, { ...typed, [name]: previous }],
        [booking, { ...typed, [name]: text }],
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
  const accountFields = (account) => (
    <>
      <FormField
        as={PointsField}
        form={form}
        name={account.balanceField}
        label={sources.length ? `New ${account.name} balance` : "New balance"}
        hint={tellBalanceBefore(account)}
      />
      {account.hasClock && (
        <View>
          <FormField
            as={Toggle}
            form={form}
            name={account.activityField}
            label={`Counts as ${sources.length ? `${account.name} ` : ""}activity against expiry`}
          />
          {account.whyNoActivity && (
            <StyledText look="caption">{account.whyNoActivity}</StyledText>
          )}
        </View>
      )}
    </>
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
              {accountFields(source)}
            </Fragment>
          ))}
          {sources.length > 0 &&
            amountField("received", `Received in ${own.name}`)}
          {accountFields(own)}
        </>
      )}
    </>
  );
};

export default SpendFields;
