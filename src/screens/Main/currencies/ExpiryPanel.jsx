import { badgeTones } from "@assets/theme";
import Button from "@components/Button";
import Pill from "@components/cards/Pill";
import StatTile from "@components/cards/StatTile";
import Section from "@components/Section";
import SideBySide from "@components/SideBySide";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import { awaitsBatches, CONFIRM_THE_RULE, formatDay, formatUsd } from "@core";
import LogActivityButton from "../balances/LogActivityButton";
import BatchRequest from "./BatchRequest";
import ExpiryBadges from "./ExpiryBadges";

/** The expiry rule's dates and cost. Batches have their own rows, under what is coming. */
const ExpiryPanel = ({
  description: { currency, deadlines, dollarSign },
  words: { badges, safeDate },
  onOpenRow,
  onEdit,
}) => {
  const { rule, isUnset } = deadlines;
  const tone = badgeTones[rule?.badge];
  const lacksRule = currency.expiryType === "unknown";

  return (
    <Section title="Expiry">
      <WrappingRow>
        <ExpiryBadges look="label" badges={badges} />
        {safeDate && tone !== "plain" && (
          <Pill look="label" text={safeDate.pill} tone={tone} />
        )}
      </WrappingRow>
      {rule && (
        <>
          <SideBySide>
            <StatTile
              label="Expiry date"
              value={formatDay(rule.date)}
              size={18}
              tone={tone}
              onPress={() => onOpenRow("expiryDate")}
            />
            {safeDate && (
              <StatTile
                label={safeDate.label}
                value={safeDate.value}
                caption={safeDate.caption}
                size={18}
                tone={tone}
                onPress={() => onOpenRow("lastSafeDate")}
              />
            )}
          </SideBySide>
          <StatTile
            label="Cost at expiry"
            value={formatUsd(rule.costUsd, dollarSign)}
            onPress={() => onOpenRow("expiryCost")}
          />
        </>
      )}
      {isUnset && awaitsBatches(currency) && (
        <BatchRequest
          currencyId={currency.id}
          hasBatches={deadlines.batches.length > 0}
        />
      )}
      {isUnset && !awaitsBatches(currency) && (
        <>
          <StyledText>
            {lacksRule
              ? "You have not said whether these points expire. Your account's page or the programme's terms will tell you."
              : "These points can expire, and without a date there is no telling when. They may be close to it."}
          </StyledText>
          <Button
            look="small"
            label={lacksRule ? "Set the rule" : "Set the date"}
            onPress={onEdit}
          />
        </>
      )}
      {currency.estimated?.includes("expiryType") && (
        <StyledText look="caption">{`This rule is a starting estimate. ${CONFIRM_THE_RULE}`}</StyledText>
      )}
      <LogActivityButton currencyId={currency.id} />
    </Section>
  );
};

export default ExpiryPanel;
