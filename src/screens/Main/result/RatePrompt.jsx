import Button from "@components/Button";
import Card from "@components/cards/Card";
import StyledText from "@components/StyledText";
import FormField from "@components/fields/FormField";
import { rateForm } from "@core";
import { useSave } from "@hooks/useSave";
import { useTypedForm } from "@hooks/useTypedForm";
import { saveCurrency } from "@redux/thunks/currencyThunks";

const RatePrompt = ({ plan }) => {
  const save = useSave();
  const form = useTypedForm(rateForm, (values) =>
    save(saveCurrency, { id: plan.currencyId, ...values }),
  );

  return (
    <Card>
      <StyledText look="title">Your earning rate is unknown</StyledText>
      <StyledText look="muted">{`${plan.origins.earning.unknownBecause} Until then, type an estimate.`}</StyledText>
      <FormField
        form={form}
        name="rateEstimate"
        label="Points you earn a month"
        onSubmitEditing={form.submit}
      />
      <Button label="Use this rate" onPress={form.submit} />
    </Card>
  );
};

export default RatePrompt;
