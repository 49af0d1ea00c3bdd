import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { EditIcon } from "@assets/icons";
import HoldingNote from "@components/cards/HoldingNote";
import Notice from "@components/cards/Notice";
import StyledText from "@components/StyledText";
import Foldout from "@components/Foldout";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import IconButton from "@components/IconButton";
import routes from "@config/routes";
import {
  CONFIRM_WITH_PROGRAMME,
  formatMonth,
  tellHolding,
  tellNotes,
} from "@core";
import TroubleNotice from "../storage/TroubleNotice";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import BalanceNotices from "../balances/BalanceNotices";
import BonusTrial from "./BonusTrial";
import CashSection from "./CashSection";
import ChartSection from "./ChartSection";
import Headline from "./Headline";
import MonthTable from "./MonthTable";
import OpinionLink from "./OpinionLink";
import RatePrompt from "./RatePrompt";
import VerdictButtons from "../log/VerdictButtons";
import Scenarios from "./Scenarios";
import WaitingSection from "./WaitingSection";

const ResultPage = ({ tripId, plan }) => {
  const navigation = useNavigation();
  const { inputs, answer } = plan;
  const { sheet, open: openBalanceSheet } = useBalanceSheet(inputs.currencyId);
  const holding = tellHolding(plan);
  const needsRate = answer.reach === "needs_rate";

  const openRow = (rowId) =>
    navigation.navigate(routes.tripWorkings, { tripId, rowId });
  const openMonth = (t) =>
    navigation.navigate(routes.sideWorkings, {
      inputs,
      t,
      intro: `Where ${inputs.tripName} stands in ${formatMonth(plan.months[t].month)}.`,
    });
  const openScenario = (scenario) =>
    navigation.navigate(routes.sideWorkings, {
      inputs: scenario.plan.inputs,
      rowId: "earliestMonth",
      intro: `${scenario.label}: ${scenario.detail}. Your trip is unchanged.`,
    });

  return (
    <Page
      title={inputs.tripName}
      action={
        <IconButton
          name="Edit trip"
          Icon={EditIcon}
          onPress={() => navigation.navigate(routes.tripEdit, { tripId })}
        />
      }
      footer={!needsRate && <VerdictButtons tripId={tripId} plan={plan} />}
      sheet={sheet}
    >
      <PageScroll>
        <TroubleNotice />
        <Headline plan={plan} onOpenRow={openRow} />
        {needsRate && <RatePrompt plan={plan} />}
        <BalanceNotices
          currencyId={inputs.currencyId}
          onOpenSheet={openBalanceSheet}
        />
        <ChartSection
          plan={plan}
          onOpenMonth={openMonth}
          onOpenWorkings={openRow}
        />
        {holding && (
          <HoldingNote {...holding} onPress={() => openRow(holding.rowId)} />
        )}
        {tellNotes(plan).map(({ rowId, title, text }) => (
          <Notice
            key={title}
            title={title}
            text={text}
            onPress={() =>
              rowId
                ? openRow(rowId)
                : navigation.navigate(routes.currencyDetail, {
                    currencyId: inputs.currencyId,
                  })
            }
          />
        ))}
        {!needsRate && inputs.earningRate === null && (
          <RatePrompt plan={plan} />
        )}
        <WaitingSection plan={plan} onOpenRow={openRow} />
        <CashSection plan={plan} onOpenRow={openRow} />
        <View>
          {!needsRate && (
            <Foldout title="What moves the month">
              <Scenarios plan={plan} onOpen={openScenario} />
            </Foldout>
          )}
          <Foldout title="Try a one-off bonus">
            <BonusTrial plan={plan} onOpen={openScenario} />
          </Foldout>
          <Foldout title="Month by month">
            <MonthTable plan={plan} onOpenMonth={openMonth} />
          </Foldout>
        </View>
        <OpinionLink tripId={tripId} />
        <StyledText look="caption">{CONFIRM_WITH_PROGRAMME}</StyledText>
      </PageScroll>
    </Page>
  );
};

export default memo(ResultPage);
