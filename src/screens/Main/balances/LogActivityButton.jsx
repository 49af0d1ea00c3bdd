import Button from "@components/Button";
import { formatDay } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectCurrency, selectToday } from "@redux/selectors";
import { logActivity } from "@redux/thunks/currencyThunks";

/** Restarts a currency's inactivity clock. It shows only under an inactivity rule. */
const LogActivityButton = ({ currencyId }) => {
  const currency = useFocusedSelector(selectCurrency, currencyId);
  const today = useFocusedSelector(selectToday);
  const save = useSave();
  const { confirm } = useDialog();
  if (currency?.expiryType !== "inactivity") return null;

  const handlePress = async () => {
    const agreed = await confirm({
      title: "Log activity for today?",
      message: `This restarts the expiry clock of ${currency.name} from ${formatDay(today)}. Do it only if you earned or spent points in a way that the programme counts.`,
      action: "Reset the clock",
      look: "primary",
    });
    if (agreed) await save(logActivity, { id: currencyId }, "Activity logged");
  };

  return <Button look="small" label="Log activity" onPress={handlePress} />;
};

export default LogActivityButton;
