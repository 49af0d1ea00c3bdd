import { EditIcon } from "@assets/icons";
import Action from "@components/Action";
import Figure from "@components/cards/Figure";
import HoldingNote from "@components/cards/HoldingNote";
import Notice from "@components/cards/Notice";
import BalanceChart from "@components/charts/BalanceChart";
import FirstFew from "@components/FirstFew";
import Page from "@components/frames/Page";
import Scroll from "@components/frames/Scroll";
import IconAction from "@components/IconAction";
import MenuRow from "@components/MenuRow";
import Pair from "@components/Pair";
import Section from "@components/Section";
import routes from "@config/routes";
import {
  describeUse,
  formatCents,
  formatDay,
  formatPoints,
  tellCurrency,
} from "@core";
import { useLive } from "@hooks/useLive";
import { selectDescription } from "@redux/selectors";
import Gone from "../parts/Gone";
import { useBalanceSheet } from "../parts/useBalanceSheet";
import ExpiryPanel from "./ExpiryPanel";

const CurrencyDetail = ({ navigation, route }) => {
  const { currencyId } = route.params;
  const description = useLive(selectDescription, currencyId);
  const { sheet, open } = useBalanceSheet(currencyId);
  if (!description) return <Gone noun="currency" />;

  const { currency, earning } = description;
  const words = tellCurrency(description);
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
      onPress={() => open(entry.update)}
    />
  );

  return (
    <Page
      title={currency.name}
      action={
        <IconAction name="Edit currency" Icon={EditIcon} onPress={openEdit} />
      }
      footer={<Action label="Update balance" onPress={open} />}
      sheet={sheet}
    >
      <Scroll>
        <Pair>
          <Figure
            label="Balance"
            value={words.balance}
            caption={words.asOf}
            size={28}
            tone="info"
            onPress={() => openRow("balance")}
          />
          <Figure
            label="Monthly loss"
            value={words.loss.value}
            caption={words.loss.caption}
            size={28}
            tone="info"
            onPress={() => openRow("monthlyLoss")}
          />
        </Pair>
        <Pair>
          <Figure
            label="Earning rate"
            value={words.rate}
            caption="points a month"
            onPress={() => openRow("derivedRate")}
          />
          <Figure
            label="Value"
            value={formatCents(currency.cppCents)}
            caption="a point"
            onPress={() => openRow("cppCents")}
          />
        </Pair>
        {earning.unknownBecause && (
          <Notice
            text={`${earning.unknownBecause} Add an earlier balance from a statement, or type a rate on a trip's result.`}
          />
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
        <Section title="Balance history">
          {earning.entries.length > 0 && (
            <BalanceChart entries={earning.entries} />
          )}
          <FirstFew
            items={earning.entries}
            count={6}
            noun="updates"
            renderItem={renderUpdate}
          />
        </Section>
        <Action
          look="small"
          label="How this was worked out"
          onPress={openRow}
        />
      </Scroll>
    </Page>
  );
};

export default CurrencyDetail;
