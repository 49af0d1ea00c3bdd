import Button from "@components/Button";
import Card from "@components/cards/Card";
import Foldout from "@components/Foldout";
import StyledText from "@components/StyledText";
import FormField from "@components/fields/FormField";
import { rateForm } from "@core";
import { useSave } from "@hooks/useSave";
import { useTypedForm } from "@hooks/useTypedForm";
import { saveCurrency } from "@redux/thunks/currencyThunks";

const RatePrompt = ({ plan }) => {
  const save = useSave();
  const form = useTypedForm(rateForm, ({ rateEstimate }) =>
    save(saveCurrency, { id: plan.currencyId, rateEstimate }),
  );
  const { errors } = form.formState;

  const workOutRate = () => form.fill(rateForm.fromSpending(form.getValues()));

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
      <Foldout
        title="Work it out from card spending"
        mustOpen={Boolean(errors.cardSpendUsd ?? errors.pointsPerDollar)}
      >
        <FormField
          form={form}
          name="cardSpendUsd"
          cashCurrency="USD"
          label="Card spending a month"
          unit="US dollars"
          hint="On the card that earns these points. A rough figure will do."
          onChange={workOutRate}
        />
        <FormField
          form={form}
          name="pointsPerDollar"
          label="Points per dollar"
          hint="If you do not know, 1 is a cautious guess."
          onChange={workOutRate}
        />
      </Foldout>
      <Button label="Use this rate" onPress={form.submit} />
    </Card>
  );
};

export default RatePrompt;
