import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useStore } from "react-redux";
import Button from "@components/Button";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { canSaveVerdict, isVerdictSaved } from "@core";
import { useSave } from "@hooks/useSave";
import { saveVerdict } from "@redux/thunks/verdictThunks";

const VerdictButtons = ({ tripId, plan }) => {
  const navigation = useNavigation();
  const store = useStore();
  const save = useSave();

  const handleSave = () =>
    save(
      saveVerdict,
      { plan, tripId },
      isVerdictSaved(store.getState().records.verdicts, { plan, tripId })
        ? "Already in the Decision Log"
        : "Saved to the Decision Log",
    );

  return (
    <WrappingRow style={styles.row}>
      {canSaveVerdict(plan) && (
        <Button
          label="Save verdict"
          onPress={handleSave}
          style={styles.button}
        />
      )}
      <Button
        look="quiet"
        label="I booked this"
        onPress={() => navigation.navigate(routes.bookingEdit, { tripId })}
        style={styles.button}
      />
    </WrappingRow>
  );
};

export default VerdictButtons;

const styles = StyleSheet.create({
  row: { rowGap: 8 },
  button: { flexGrow: 1 },
});
