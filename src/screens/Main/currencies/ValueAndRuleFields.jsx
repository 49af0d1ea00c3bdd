import { useWatch } from "react-hook-form";
import Button from "@components/Button";
import DayField from "@components/fields/DayField";
import FormField from "@components/fields/FormField";
import Segments from "@components/fields/Segments";
import StyledText from "@components/StyledText";
import { driftForKind, estimateHints, formatDay, roughValueTexts } from "@core";

const KINDS = [
  { value: "airline", label: "Airline" },
  { value: "hotel", label: "Hotel" },
  { value: "bank", label: "Bank" },
];

const EXPIRY_RULES = [
  { value: "unknown", label: "Not sure" },
  { value: "none", label: "None" },
  { value: "fixed", label: "Fixed date" },
  { value: "inactivity", label: "Inactivity" },
];

/** The fields that a listed programme fills. `description` is the stored currency's, if any. */
const ValueAndRuleFields = ({ form, description, today }) => {
  const { currency, lastActivityDate } = description ?? {};
  const [programme, cppCents, cppIsEstimate, expiryType] = useWatch({
    control: form.control,
    name: ["programme", "cppCents", "cppIsEstimate", "expiryType"],
  });
  const hints = estimateHints({ programme, cppCents, cppIsEstimate }, currency);
  const updateIsLastActivity =
    lastActivityDate && lastActivityDate !== currency.lastActivityDate;

  const handleKind = (kind) => form.fill(driftForKind(form.getValues(), kind));

  const endsEstimate = (flag) => (text, previous) => {
    if (text !== previous) form.setValue(flag, false);
  };

  return (
    <>
      <FormField
        as={Segments}
        form={form}
        name="kind"
        label="Kind"
        options={KINDS}
        onChange={handleKind}
      />
      <FormField
        form={form}
        name="cppCents"
        label="Cents per point"
        unit="¢"
        hint={hints.value}
        onChange={endsEstimate("cppIsEstimate")}
      />
      {!currency && !cppCents && (
        <Button
          look="small"
          label="Not sure? Use 1¢ for now"
          onPress={() => form.fill(roughValueTexts())}
        />
      )}
      <FormField
        form={form}
        name="annualDriftPct"
        label="Annual drift"
        unit="% a year"
        hint="The value that a point loses. It starts as a rough estimate; negative means that it gains."
        onChange={endsEstimate("driftIsEstimate")}
      />
      <FormField
        as={Segments}
        form={form}
        name="expiryType"
        label="Expiry rule"
        options={EXPIRY_RULES}
        onChange={endsEstimate("ruleIsEstimate")}
      />
      {hints.rule && <StyledText look="caption">{hints.rule}</StyledText>}
      {expiryType === "fixed" && (
        <FormField
          as={DayField}
          form={form}
          name="expiryDate"
          label="Expiry date"
          today={today}
        />
      )}
      {expiryType === "inactivity" && (
        <>
          <FormField
            form={form}
            name="inactivityMonths"
            label="Months of inactivity"
            unit="months"
            onChange={endsEstimate("ruleIsEstimate")}
          />
          <FormField
            as={DayField}
            form={form}
            name="lastActivityDate"
            label="Last activity date"
            hint={
              updateIsLastActivity
                ? `Your update of ${formatDay(lastActivityDate)} counts as activity too. The later date is used.`
                : "The last day you earned or spent. Leave it empty if you do not know."
            }
            today={today}
            latest={today}
          />
        </>
      )}
    </>
  );
};

export default ValueAndRuleFields;
