import { badgeTones } from "@assets/theme";
import Action from "@components/Action";
import Figure from "@components/cards/Figure";
import Pill from "@components/cards/Pill";
import Copy from "@components/Copy";
import Line from "@components/Line";
import Pair from "@components/Pair";
import Section from "@components/Section";
import { formatDay, formatUsd } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useSave } from "@hooks/useSave";
import { logActivity } from "@redux/slices/recordsSlice";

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
      <Line>
        <Pill look="label" text={words.badge} tone={tone} />
        {words.reset && tone !== "plain" && (
          <Pill look="label" text={`Reset: ${words.reset}`} tone={tone} />
        )}
      </Line>
      {answer.expiryDate && (
        <>
          <Pair>
            <Figure
              label="Expiry date"
              value={formatDay(answer.expiryDate)}
              size={18}
              tone={tone}
              onPress={() => onOpenRow("expiryDate")}
            />
            <Figure
              label="Last safe reset date"
              value={formatDay(answer.lastSafeDate)}
              caption={words.reset}
              size={18}
              tone={tone}
              onPress={() => onOpenRow("lastSafeDate")}
            />
          </Pair>
          <Figure
            label="Cost at expiry"
            value={formatUsd(answer.expiryCostUsd, dollarSign)}
            onPress={() => onOpenRow("expiryCost")}
          />
        </>
      )}
      {answer.badge === "unset" && (
        <>
          <Copy>
            These points can expire, and without a date there is no telling
            when. They may be close to it.
          </Copy>
          <Action look="small" label="Set the date" onPress={onEdit} />
        </>
      )}
      {currency.expiryType === "inactivity" && (
        <Action look="small" label="Log activity" onPress={handleActivity} />
      )}
    </Section>
  );
};

export default ExpiryPanel;
