import { PointsIcon } from "@assets/icons";
import PageList from "@components/frames/PageList";
import Section from "@components/Section";
import StyledText from "@components/StyledText";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectBurnOrder } from "@redux/selectors";
import StoredEmptyState from "../storage/StoredEmptyState";
import TroubleNotice from "../storage/TroubleNotice";
import ProPage from "../subscription/ProPage";
import BurnPlace from "./BurnPlace";

const BurnOrder = () => {
  const { ranked, apart } = useFocusedSelector(selectBurnOrder);

  const renderPlace = ({ item, index }) => {
    const card = (
      <BurnPlace currencyId={item.currency.id} ranked={ranked} place={index} />
    );
    return index === ranked.length ? (
      <Section title="Nothing to spend">{card}</Section>
    ) : (
      card
    );
  };

  return (
    <ProPage title="Burn Order">
      <PageList
        data={[...ranked, ...apart]}
        keyOf={({ currency }) => currency.id}
        renderItem={renderPlace}
        header={
          <>
            <TroubleNotice />
            <StyledText look="muted">
              When you do spend, this is the order: expiry within 90 days first,
              then higher drift, then lower value. It is no reason to spend.
            </StyledText>
          </>
        }
        empty={
          <StoredEmptyState
            from={["currencies"]}
            Icon={PointsIcon}
            title="No points to rank."
            text="Add a currency, and it takes its place here."
          />
        }
      />
    </ProPage>
  );
};

export default BurnOrder;
