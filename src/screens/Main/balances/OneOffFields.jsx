import { useWatch } from "react-hook-form";
import FormField from "@components/fields/FormField";
import Segments from "@components/fields/Segments";
import SheetInput from "@components/fields/SheetInput";
import Toggle from "@components/fields/Toggle";

const DIRECTIONS = [
  { value: "spend", label: "Spent or sent" },
  { value: "arrive", label: "Received" },
];

const OneOffFields = ({ form, directionOf }) => {
  const typed = useWatch({ control: form.control });
  return (
    <>
      <FormField
        as={Toggle}
        form={form}
        name="isRedemption"
        label="Redemption, transfer or one-off bonus"
      />
      {typed.isRedemption && (
        <FormField
          form={form}
          name="oneOffPoints"
          label="Amount, if you know it"
          unit="points"
          hint="With it, the rest of the change counts as earning."
          Input={SheetInput}
        />
      )}
      {typed.isRedemption && typed.oneOffPoints.trim() !== "" && (
        <FormField
          as={Segments}
          form={form}
          name="direction"
          label="These points were"
          options={DIRECTIONS}
          value={directionOf(typed)}
        />
      )}
    </>
  );
};

export default OneOffFields;
