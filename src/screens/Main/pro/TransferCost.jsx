import Card from "@components/cards/Card";
import Notice from "@components/cards/Notice";
import Copy from "@components/Copy";
import Pair from "@components/Pair";
import SumRow from "@components/workings/SumRow";
import { priceTransfer } from "@core";
import { useLive } from "@hooks/useLive";
import { selectDescription, selectPlan } from "@redux/selectors";

const TransferCost = ({ link, trip }) => {
  const plan = useLive(selectPlan, trip.id);
  const source = useLive(selectDescription, link.fromCurrencyId);
  if (!plan || !source) return null;
  const { covered, coverage, workings } = priceTransfer({ plan, link, source });
  const [points, value, direct] = workings;

  return (
    <Card>
      <Copy look="title">{trip.name}</Copy>
      <SumRow {...points} />
      <Pair>
        <SumRow {...value} />
        <SumRow {...direct} />
      </Pair>
      <Notice tone={covered ? "good" : "warning"} text={coverage} />
    </Card>
  );
};

export default TransferCost;
