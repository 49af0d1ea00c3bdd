import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import WrappingRow from "@components/WrappingRow";
import { useBackup } from "@hooks/useBackup";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectBackupSuggestion } from "@redux/selectors";
import { putOffBackup } from "@redux/thunks/backupThunks";

/** Shows only once months of changes are in no backup. */
const BackupSuggestion = () => {
  const save = useSave();
  const { exportAll } = useBackup();
  const suggestion = useFocusedSelector(selectBackupSuggestion);
  if (!suggestion) return null;
  return (
    <Notice text={suggestion}>
      <WrappingRow>
        <Button look="small" label="Export backup" onPress={exportAll} />
        <Button
          look="small"
          label="Not now"
          onPress={() => save(putOffBackup)}
        />
      </WrappingRow>
    </Notice>
  );
};

export default BackupSuggestion;
