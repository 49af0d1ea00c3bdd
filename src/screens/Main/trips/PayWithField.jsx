import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import CurrencyField from "@components/fields/CurrencyField";
import FormField from "@components/fields/FormField";
import routes from "@config/routes";

const OVERRIDES_NOTE =
  "Changing the currency resets this trip's own rate, value and drift.";

/** Picks the points that a trip is priced in. A currency added from here is chosen on return. */
const PayWithField = ({ form, trip, currencies }) => {
  const navigation = useNavigation();
  const currencyId = useWatch({ control: form.control, name: "currencyId" });
  const idsBeforeAdding = useRef(null);

  useEffect(() => {
    const known = idsBeforeAdding.current;
    const added = known && currencies.find(({ id }) => !known.has(id));
    if (!added) return;
    idsBeforeAdding.current = null;
    form.fill({ currencyId: added.id });
  }, [currencies, form]);

  const handleAdd = () => {
    idsBeforeAdding.current = new Set(currencies.map(({ id }) => id));
    navigation.navigate(routes.currencyEdit);
  };

  return (
    <>
      <FormField
        as={CurrencyField}
        form={form}
        name="currencyId"
        label="Pay with"
        currencies={currencies}
        onAdd={handleAdd}
        hint={
          trip && currencyId && currencyId !== trip.currencyId && OVERRIDES_NOTE
        }
      />
      {currencies.length === 0 && (
        <Notice text="A trip is priced in one of your currencies, and you have none yet.">
          <Button look="small" label="Add currency" onPress={handleAdd} />
        </Notice>
      )}
    </>
  );
};

export default PayWithField;
