import { HistoryIcon } from "@assets/icons";
import StyledText from "@components/StyledText";
import BalanceChart from "@components/charts/BalanceChart";
import Foldout from "@components/Foldout";
import Page from "@components/frames/Page";
import PageList from "@components/frames/PageList";
import TableRow from "@components/TableRow";
import { formatCents, formatMonth, formatPoints, formatUsd } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import {
  selectCurrencies,
  selectDollarSign,
  selectHistory,
} from "@redux/selectors";
import HiddenCount from "../subscription/HiddenCount";
import StoredEmptyState from "../storage/StoredEmptyState";
import TroubleNotice from "../storage/TroubleNotice";

const COLUMNS = [
  { title: "Month", share: 3 },
  { title: "Points", share: 4 },
  { title: "Value", share: 4 },
];

const History = () => {
  const { shown, hidden, leftOut } = useFocusedSelector(selectHistory);
  const currencies = useFocusedSelector(selectCurrencies);
  const dollarSign = useFocusedSelector(selectDollarSign);

  const renderMonth = ({ item }) => (
    <TableRow
      columns={COLUMNS}
      cells={[
        formatMonth(item.month),
        formatPoints(item.balance),
        formatUsd(item.valueUsd, dollarSign),
      ].map((text) => ({ text }))}
    />
  );

  const header = (
    <>
      <TroubleNotice />
      {shown.length > 0 && (
        <>
          {shown.length > 1 && (
            <BalanceChart
              updates={shown
                .map(({ month, balance }) => ({ date: month, balance }))
                .reverse()}
              formatDate={formatMonth}
            />
          )}
          <StyledText look="muted">
            Each month adds up the latest balance of every currency by its end.
            Every month is valued at today's cents per point.
          </StyledText>
          {leftOut && <StyledText look="muted">{leftOut}</StyledText>}
          <Foldout title="Cents per point used">
            <StyledText>
              {currencies
                .map(
                  ({ name, cppCents }) => `${name}: ${formatCents(cppCents)}`,
                )
                .join("\n")}
            </StyledText>
          </Foldout>
          <TableRow columns={COLUMNS} />
        </>
      )}
    </>
  );

  return (
    <Page title="History" isTab>
      <PageList
        data={shown}
        keyOf={({ month }) => month}
        rowsAtFirst={14}
        renderItem={renderMonth}
        header={header}
        footer={<HiddenCount count={hidden} noun="earlier month" />}
        empty={
          <StoredEmptyState
            from={["currencies", "balanceUpdates"]}
            Icon={HistoryIcon}
            title="No history yet."
            text="Add a currency, and its balance shows here month by month."
          />
        }
      />
    </Page>
  );
};

export default History;
