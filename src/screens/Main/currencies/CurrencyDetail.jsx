import { EditIcon } from "@assets/icons";
import Button from "@components/Button";
import StatTile from "@components/cards/StatTile";
import HoldingNote from "@components/cards/HoldingNote";
import Notice from "@components/cards/Notice";
import BalanceChart from "@components/charts/BalanceChart";
import ShowMoreList from "@components/ShowMoreList";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import IconButton from "@components/IconButton";
import MenuRow from "@components/MenuRow";
import SideBySide from "@components/SideBySide";
import Section from "@components/Section";
import routes from "@config/routes";
import {
  describeUse,
  formatCents,
  formatDay,
  formatPoints,
  tellCurrency,
  tellMissingAmounts,
} from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import MissingRecordPage from "../storage/MissingRecordPage";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import BalanceQuestions from "../balances/BalanceQuestions";
import TroubleNotice from "../storage/TroubleNotice";
import ComingList from "./ComingList";
import ExpiryPanel from "./ExpiryPanel";

const CurrencyDetail = ({ navigation, route }) => {
  const { currencyId } = route.params;
  const description = useFocusedSelector(selectDescription, currencyId);
  const { sheet, open } = useBalanceSheet(currencyId);
  if (!description) return <MissingRecordPage noun="currency" />;

  const { currency, earning, estimate, updates } = description;
  const words = tellCurrency(description);
  const lacking = tellMissingAmounts(earning);
  const openRow = (rowId) =>
    navigation.navigate(routes.currencyWorkings, { currencyId, rowId });
  const openEdit = () =>
    navigation.navigate(routes.currencyEdit, { currencyId });

  const renderUpdate = (entry) => (
    <MenuRow
      key={entry.update.id}
      label={`${formatPoints(entry.update.balance)} on ${formatDay(entry.update.date)}`}
      detail={describeUse(entry)}
      Icon={EditIcon}
      onPress={() => open({ update: entry.update })}
    />
  );

  return (
    <Page
      title={currency.name}
      action={
        <IconButton name="Edit currency" Icon={EditIcon} onPress={openEdit} />
      }
      footer={<Button label="Update balance" onPress={open} />}
      sheet={sheet}
    >
      <PageScroll>
        <TroubleNotice />
        <BalanceQuestions description={description} onOpenSheet={open} />
        <SideBySide>
          <StatTile
            label="Balance"
            value={words.balance}
            caption={words.asOf}
            size={28}
            tone="info"
            onPress={() => openRow("balance")}
          />
          <StatTile
            label="Monthly loss"
            value={words.loss.value}
            caption={words.loss.caption}
            size={28}
            tone="info"
            onPress={() => openRow("monthlyLoss")}
          />
        </SideBySide>
        <SideBySide>
          <StatTile
            label="Earning rate"
            value={words.rate}
            caption={words.rateCaption}
            onPress={() =>
              openRow(estimate === null ? "derivedRate" : "rateEstimate")
            }
          />
          <StatTile
            label="Value"
            value={formatCents(currency.cppCents)}
            caption="what one point is worth"
            onPress={() => openRow("cppCents")}
          />
        </SideBySide>
        {words.rateNote && (
          <Notice text={words.rateNote}>
            <Button
              look="small"
              label={
                estimate === null ? "Add an estimate" : "Change the estimate"
              }
              onPress={openEdit}
            />
          </Notice>
        )}
        {lacking && (
          <Notice text={lacking.text}>
            <Button
              look="small"
              label="Add the amount"
              onPress={() => open({ update: lacking.update, asksAmount: true })}
            />
          </Notice>
        )}
        {words.holding && (
          <HoldingNote
            {...words.holding}
            onPress={() => openRow("annualDriftPct")}
          />
        )}
        <ExpiryPanel
          description={description}
          words={words}
          onOpenRow={openRow}
          onEdit={openEdit}
        />
        <ComingList description={description} />
        <Section title="Balance history">
          {updates[0]?.date < description.balanceDate && (
            <BalanceChart updates={updates} />
          )}
          <ShowMoreList
            items={earning.entries}
            count={6}
            noun="updates"
            renderItem={renderUpdate}
          />
        </Section>
        <Button
          look="small"
          label="How this was worked out"
          onPress={openRow}
        />
      </PageScroll>
    </Page>
  );
};

export default CurrencyDetail;
