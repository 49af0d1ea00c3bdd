import Action from "@components/Action";
import Card from "@components/cards/Card";
import Copy from "@components/Copy";
import Bound from "@components/fields/Bound";
import { rateForm } from "@core";
import { useSave } from "@hooks/useSave";
import { useTypedForm } from "@hooks/useTypedForm";
import { saveTrip } from "@redux/slices/recordsSlice";

const RatePrompt = ({ tripId, plan }) => {
  const save = useSave();
  const form = useTypedForm(rateForm, (values) =>
    save(saveTrip, { id: tripId, ...values }),
  );

  return (
    <Card>
      <Copy look="title">Your earning rate is unknown</Copy>
      <Copy look="muted">{`${plan.rateUnknownBecause} Type an estimate for this trip.`}</Copy>
      <Bound
        form={form}
        name="earnRateOverride"
        label="Points you earn a month"
        onSubmitEditing={form.submit}
      />
      <Action label="Use this rate" onPress={form.submit} />
    </Card>
  );
};

export default RatePrompt;
