import Copy from "@components/Copy";
import Rows from "@components/frames/Rows";
import { useLive } from "@hooks/useLive";
import { selectBurnOrder } from "@redux/selectors";
import BurnPlace from "./BurnPlace";
import ProPage from "./ProPage";

const BurnOrder = () => {
  const ranked = useLive(selectBurnOrder);
  return (
    <ProPage title="Burn Order">
      <Rows
        data={ranked}
        keyExtractor={({ currency }) => currency.id}
        renderItem={({ index }) => <BurnPlace ranked={ranked} place={index} />}
        header={
          <Copy look="muted">
            When you do spend, this is the order: expiry within 90 days first,
            then higher drift, then lower value. It is no reason to spend.
          </Copy>
        }
      />
    </ProPage>
  );
};

export default BurnOrder;
