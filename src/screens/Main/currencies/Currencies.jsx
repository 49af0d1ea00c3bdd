import { StyleSheet, View } from "react-native";
import { PointsIcon } from "@assets/icons";
import Button from "@components/Button";
import FloatingAddButton from "@components/FloatingAddButton";
import Page from "@components/frames/Page";
import PageList from "@components/frames/PageList";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectOverview } from "@redux/selectors";
import BackupSuggestion from "../storage/BackupSuggestion";
import StoredEmptyState from "../storage/StoredEmptyState";
import TroubleNotice from "../storage/TroubleNotice";
import CurrencyRow from "./CurrencyRow";
import NextSteps from "./NextSteps";
import { useAddedRowInView } from "./useAddedRowInView";

const ROWS_ON_A_SCREEN = 9;

const idOf = ({ currency }) => currency.id;
const renderRow = ({ item }) => <CurrencyRow currencyId={idOf(item)} />;

const Currencies = ({ navigation }) => {
  const { holdings, value, loss } = useFocusedSelector(selectOverview);
  const scrolling = useAddedRowInView(holdings);

  const header = (
    <>
      <TroubleNotice />
      <BackupSuggestion />
      {holdings.length > 1 && (
        <WrappingRow spread>
          <View style={styles.totals}>
            <StyledText look="section">{value}</StyledText>
            <StyledText look="muted">{loss}</StyledText>
          </View>
          <Button
            look="small"
            label="Update all"
            onPress={() => navigation.navigate(routes.updateAll)}
          />
        </WrappingRow>
      )}
    </>
  );

  return (
    <Page title="Currencies" isTab>
      <PageList
        {...scrolling}
        data={holdings}
        keyOf={idOf}
        renderItem={renderRow}
        rowsAtFirst={ROWS_ON_A_SCREEN}
        header={header}
        footer={<NextSteps count={holdings.length} />}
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

const styles = StyleSheet.create({ totals: { flexShrink: 1 } });
