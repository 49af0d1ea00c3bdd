import StyledText from "@components/StyledText";
import PageList from "@components/frames/PageList";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectBurnOrder } from "@redux/selectors";
import BurnPlace from "./BurnPlace";
import ProPage from "../subscription/ProPage";

const BurnOrder = () => {
  const ranked = useFocusedSelector(selectBurnOrder);
  return (
    <ProPage title="Burn Order">
      <PageList
        data={ranked}
        keyExtractor={({ currency }) => currency.id}
        renderItem={({ index }) => <BurnPlace ranked={ranked} place={index} />}
        header={
          <StyledText look="muted">
            When you do spend, this is the order: expiry within 90 days first,
            then higher drift, then lower value. It is no reason to spend.
          </StyledText>
        }
      />
    </ProPage>
  );
};

export default BurnOrder;
