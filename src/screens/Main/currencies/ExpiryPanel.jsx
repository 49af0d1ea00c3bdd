import { badgeTones } from "@assets/theme";
import Button from "@components/Button";
import StatTile from "@components/cards/StatTile";
import Pill from "@components/cards/Pill";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import SideBySide from "@components/SideBySide";
import Section from "@components/Section";
import { formatDay, formatUsd } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useSave } from "@hooks/useSave";
import { logActivity } from "@redux/thunks/currencyThunks";

const ExpiryPanel = ({
  description: { answer, currency, today, dollarSign },
  words,
  onOpenRow,
  onEdit,
}) => {
  const save = useSave();
  const { confirm } = useDialog();
  const tone = badgeTones[answer.badge];

  const handleActivity = async () => {
    const agreed = await confirm({
      title: "Log activity for today?",
      message: `This restarts the expiry clock from ${formatDay(today)}. Do it only if you earned or spent points in a way that the programme counts.`,
      action: "Reset the clock",
      look: "primary",
    });
    if (agreed) await save(logActivity, { id: currency.id }, "Activity logged");
  };

  return (
    <Section title="Expiry">
      <WrappingRow>
        <Pill look="label" text={words.badge} tone={tone} />
        {words.reset && tone !== "plain" && (
          <Pill look="label" text={`Reset: ${words.reset}`} tone={tone} />
        )}
      </WrappingRow>
      {answer.expiryDate && (
        <>
          <SideBySide>
            <StatTile
              label="Expiry date"
              value={formatDay(answer.expiryDate)}
              size={18}
              tone={tone}
              onPress={() => onOpenRow("expiryDate")}
            />
            <StatTile
              label="Last safe reset date"
              value={formatDay(answer.lastSafeDate)}
              caption={words.reset}
              size={18}
              tone={tone}
              onPress={() => onOpenRow("lastSafeDate")}
            />
          </SideBySide>
          <StatTile
            label="Cost at expiry"
            value={formatUsd(answer.expiryCostUsd, dollarSign)}
            onPress={() => onOpenRow("expiryCost")}
          />
        </>
      )}
      {answer.badge === "unset" && (
        <>
          <StyledText>
            These points can expire, and without a date there is no telling
            when. They may be close to it.
          </StyledText>
          <Button look="small" label="Set the date" onPress={onEdit} />
        </>
      )}
      {currency.expiryType === "inactivity" && (
        <Button look="small" label="Log activity" onPress={handleActivity} />
      )}
    </Section>
  );
};

export default ExpiryPanel;
