import { PointsIcon } from "@assets/icons";
import Action from "@components/Action";
import Blank from "@components/Blank";
import FloatingAdd from "@components/FloatingAdd";
import Page from "@components/frames/Page";
import Rows from "@components/frames/Rows";
import Line from "@components/Line";
import routes from "@config/routes";
import { useLive } from "@hooks/useLive";
import { selectCurrencies } from "@redux/selectors";
import TroubleNotice from "../parts/TroubleNotice";
import { useProLink } from "../parts/useProLink";
import CurrencyRow from "./CurrencyRow";

const renderRow = ({ item }) => <CurrencyRow currencyId={item.id} />;

const Currencies = ({ navigation }) => {
  const currencies = useLive(selectCurrencies);
  const { open, Lock } = useProLink();

  const header = (
    <>
      <TroubleNotice />
      {currencies.length > 0 && (
        <Line>
          <Action
            look="small"
            label="Burn Order"
            Icon={Lock}
            onPress={() => open(routes.burnOrder)}
          />
          <Action
            look="small"
            label="Transfer Paths"
            Icon={Lock}
            onPress={() => open(routes.transferPaths)}
          />
        </Line>
      )}
    </>
  );

  return (
    <Page title="Currencies" isTab>
      <Rows
        data={currencies}
        renderItem={renderRow}
        header={header}
        empty={
          <Blank
            Icon={PointsIcon}
            title="Add the points you hold."
            text="Tap + and type a balance. Airline, hotel and bank points all work."
          />
        }
      />
      <FloatingAdd
        name="Add currency"
        onPress={() => navigation.navigate(routes.currencyEdit)}
      />
    </Page>
  );
};

export default Currencies;
