import { useDispatch, useStore } from "react-redux";
import { tellContents, tellExportGaps, tellImport } from "@core";
import {
  chooseBackup,
  makeBackupFile,
  makeDamagedFile,
  noteBackup,
} from "@redux/thunks/backupThunks";
import { selectLosses, selectRecords } from "@redux/selectors";
import {
  eraseEverything,
  replaceEverything,
} from "@redux/thunks/settingsThunks";
import { catchUp } from "@redux/upkeep";
import { useDialog } from "./useDialog";
import { useExport } from "./useExport";
import { useSave } from "./useSave";

/** Export, import and erase, each with its questions and its errors. */
export const useBackup = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const save = useSave();
  const offer = useExport();
  const { confirm, tell } = useDialog();

  const exportAll = async () => {
    await dispatch(catchUp());
    const gaps = tellExportGaps(selectLosses(store.getState()));
    const question = {
      title: "This backup will be incomplete",
      message: `${gaps} The file holds only what the app shows now, so keep your older backups.`,
      action: "Export anyway",
    };
    if (gaps && !(await confirm(question))) return;
    const { troubles } = selectRecords(store.getState());
    if (await offer(makeBackupFile)) await dispatch(noteBackup(troubles));
  };

  const importAll = async () => {
    const backup = await dispatch(chooseBackup()).catch((error) =>
      tell("Not imported", `${error.message} Nothing was changed.`),
    );
    if (!backup) return;
    const { records, storage } = store.getState();
    const agreed = await confirm({
      title: "Replace everything with this backup?",
      message: tellImport(backup, records, storage.notes.lastChangedAt),
      action: "Replace my data",
    });
    const { data, exportedAt } = backup;
    if (agreed)
      await save(replaceEverything, { ...data, exportedAt }, "Backup imported");
  };

  const eraseAll = async () => {
    const agreed = await confirm({
      title: "Erase all data?",
      message: `This erases your ${tellContents(selectRecords(store.getState()))}, and your settings. It cannot be undone. A Pro subscription stays.`,
      action: "Erase everything",
    });
    if (agreed) await save(eraseEverything);
  };

  return {
    exportAll,
    importAll,
    eraseAll,
    exportDamagedBytes: () => offer(makeDamagedFile),
  };
};
