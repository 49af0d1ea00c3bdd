import { useNavigation } from "@react-navigation/native";
import { memo, useCallback } from "react";
import { View } from "react-native";
import { EditIcon } from "@assets/icons";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import Foldout from "@components/Foldout";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import IconButton from "@components/IconButton";
import StyledText from "@components/StyledText";
import routes from "@config/routes";
import {
  CONFIRM_WITH_PROGRAMME,
  tellOldBalance,
  tellHolding,
  tellRateSource,
  tellResult,
} from "@core";
import BalanceNotices from "../balances/BalanceNotices";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import ComingList from "../coming/ComingList";
import HouseholdChoices from "../household/HouseholdChoices";
import HouseholdNotices from "../household/HouseholdNotices";
import SharedPointsNotices from "../household/SharedPointsNotices";
import TransferList from "../household/TransferList";
import VerdictButtons from "../log/VerdictButtons";
import TroubleNotice from "../storage/TroubleNotice";
import CashSection from "./CashSection";
import ChartSection from "./ChartSection";
import Headline from "./Headline";
import HoldingFlag from "./HoldingFlag";
import MonthTable from "./MonthTable";
import OpinionLink from "./OpinionLink";
import OverrideNotices from "./OverrideNotices";
import RatePrompt from "./RatePrompt";
import ResultNotes from "./ResultNotes";
import { useResultLinks } from "./useResultLinks";
import WaitingSection from "./WaitingSection";
import WhatIfs from "./WhatIfs";

const ResultPage = ({ tripId, plan }) => {
  const navigation = useNavigation();
  const { trip, reach, rate, currencyId, scenario } = plan;
  const { sheet, open: openSheet } = useBalanceSheet(currencyId);
  const open = useResultLinks(tripId);
  const openRow = (rowId) => open({ rowId });
  const openMonth = useCallback((month) => open({ month }), [open]);
  const { lead, notes } = tellResult(plan);
  const holding = tellHolding(plan);
  const rateSource = tellRateSource(plan);
  const oldBalance = tellOldBalance(plan);
  const needsRate = reach === "needs_rate";

  return (
    <Page
      title={trip.name}
      action={
        <IconButton
          name="Edit trip"
          Icon={EditIcon}
          onPress={() => navigation.navigate(routes.tripEdit, { tripId })}
        />
      }
      sheet={sheet}
    >
      <PageScroll>
        <TroubleNotice />
        <Headline plan={plan} lead={lead} onOpen={open} />
        {holding && (
          <HoldingFlag {...holding} onPress={() => openRow(holding.rowId)} />
        )}
        <HouseholdNotices tripId={tripId} />
        {needsRate && <RatePrompt plan={plan} />}
        {scenario.accounts.map(({ id }) => (
          <BalanceNotices key={id} currencyId={id} onOpenSheet={openSheet} />
        ))}
        <OverrideNotices tripId={tripId} plan={plan} />
        <ChartSection
          plan={plan}
          onOpenMonth={openMonth}
          onOpenWorkings={() => open()}
          onAddComing={() =>
            navigation.navigate(routes.changeEdit, { currencyId, tripId })
          }
        />
        {rateSource && <StyledText look="muted">{rateSource}</StyledText>}
        {oldBalance && (
          <Notice tone="plain" text={oldBalance}>
            <Button look="small" label="Update balance" onPress={openSheet} />
          </Notice>
        )}
        <SharedPointsNotices tripId={tripId} />
        <ResultNotes notes={notes} onOpen={open} />
        {!needsRate && rate === null && <RatePrompt plan={plan} />}
        <TransferList plan={plan} onOpenRow={openRow} />
        <ComingList tripId={tripId} plan={plan} />
        <VerdictButtons tripId={tripId} plan={plan} />
        <WaitingSection plan={plan} onOpenRow={openRow} />
        <CashSection plan={plan} onOpenRow={openRow} />
        <View>
          <HouseholdChoices tripId={tripId} />
          {(plan.booking || plan.toReach) && (
            <Foldout title="What moves the month">
              <WhatIfs plan={plan} onOpen={open} />
            </Foldout>
          )}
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
