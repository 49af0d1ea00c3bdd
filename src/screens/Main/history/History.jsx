import { HistoryIcon } from "@assets/icons";
import Blank from "@components/Blank";
import Copy from "@components/Copy";
import Foldout from "@components/Foldout";
import Page from "@components/frames/Page";
import Rows from "@components/frames/Rows";
import TableRow from "@components/TableRow";
import { formatCents, formatMonth, formatPoints, formatUsd } from "@core";
import { useLive } from "@hooks/useLive";
import {
  selectCurrencies,
  selectDollarSign,
  selectHistory,
} from "@redux/selectors";
import HiddenCount from "../parts/HiddenCount";
import TroubleNotice from "../parts/TroubleNotice";

const COLUMNS = [
  { title: "Month", share: 3 },
  { title: "Points", share: 4 },
  { title: "Value", share: 4 },
];

const History = () => {
  const { shown, hidden } = useLive(selectHistory);
  const currencies = useLive(selectCurrencies);
  const dollarSign = useLive(selectDollarSign);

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
          <Copy look="muted">
            Each month adds up the latest balance of every currency by its end.
            Every month is valued at today's cents per point.
          </Copy>
          <Foldout title="Cents per point used">
            <Copy>
              {currencies
                .map(
                  ({ name, cppCents }) => `${name}: ${formatCents(cppCents)}`,
                )
                .join("\n")}
            </Copy>
          </Foldout>
          <TableRow columns={COLUMNS} />
        </>
      )}
    </>
  );

  return (
    <Page title="History" isTab>
      <Rows
        data={shown}
        keyExtractor={({ month }) => month}
        initialNumToRender={14}
        renderItem={renderMonth}
        header={header}
        footer={<HiddenCount count={hidden} noun="earlier month" />}
        empty={
          <Blank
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
