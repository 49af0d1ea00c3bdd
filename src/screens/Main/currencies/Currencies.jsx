import { PointsIcon } from "@assets/icons";
import Button from "@components/Button";
import FloatingAddButton from "@components/FloatingAddButton";
import Page from "@components/frames/Page";
import PageList from "@components/frames/PageList";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectCurrencies } from "@redux/selectors";
import BackupSuggestion from "../storage/BackupSuggestion";
import StoredEmptyState from "../storage/StoredEmptyState";
import TroubleNotice from "../storage/TroubleNotice";
import { useProLink } from "../subscription/useProLink";
import CurrencyRow from "./CurrencyRow";

const renderRow = ({ item }) => <CurrencyRow currencyId={item.id} />;

const Currencies = ({ navigation }) => {
  const currencies = useFocusedSelector(selectCurrencies);
  const { open, Lock } = useProLink();

  const header = (
    <>
      <TroubleNotice />
      <BackupSuggestion />
      {currencies.length > 0 && (
        <WrappingRow>
          <Button
            look="small"
            label="Burn Order"
            Icon={Lock}
            onPress={() => open(routes.burnOrder)}
          />
          <Button
            look="small"
            label="Transfer Paths"
            Icon={Lock}
            onPress={() => open(routes.transferPaths)}
          />
        </WrappingRow>
      )}
    </>
  );

  return (
    <Page title="Currencies" isTab>
      <PageList
        data={currencies}
        renderItem={renderRow}
        header={header}
        empty={
          <StoredEmptyState
            from={["currencies"]}
            Icon={PointsIcon}
            title="Add the points you hold."
            text="Tap + and type a balance. Airline, hotel and bank points all work."
          />
        }
      />
      <FloatingAddButton
        name="Add currency"
        onPress={() => navigation.navigate(routes.currencyEdit)}
      />
    </Page>
  );
};

export default Currencies;
