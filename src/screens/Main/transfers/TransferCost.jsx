import Card from "@components/cards/Card";
import Notice from "@components/cards/Notice";
import StyledText from "@components/StyledText";
import SideBySide from "@components/SideBySide";
import SumRow from "@components/workings/SumRow";
import { priceTransfer } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription, selectPlan } from "@redux/selectors";

const TransferCost = ({ link, trip }) => {
  const plan = useFocusedSelector(selectPlan, trip.id);
  const source = useFocusedSelector(selectDescription, link.fromCurrencyId);
  if (!plan || !source) return null;
  const { covered, coverage, workings } = priceTransfer({ plan, link, source });
  const [points, value, direct] = workings;

  return (
    <Card>
      <StyledText look="title">{trip.name}</StyledText>
      <SumRow {...points} />
      <SideBySide>
        <SumRow {...value} />
        <SumRow {...direct} />
      </SideBySide>
      <Notice tone={covered ? "good" : "warning"} text={coverage} />
    </Card>
  );
};

export default TransferCost;
