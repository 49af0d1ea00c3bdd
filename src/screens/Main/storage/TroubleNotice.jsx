import { useDispatch } from "react-redux";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import WrappingRow from "@components/WrappingRow";
import { tellLosses, tellTroubles } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { tellSaveFailure, useSave } from "@hooks/useSave";
import { selectGradingFailure, selectLosses } from "@redux/selectors";
import { dismissLosses } from "@redux/thunks/settingsThunks";
import { catchUp, gradeInBackground } from "@redux/upkeep";

const LossNotice = () => {
  const dispatch = useDispatch();
  const save = useSave();
  const { confirm } = useDialog();
  const { troubles, replaced } = useFocusedSelector(selectLosses);
  const text = tellLosses({ troubles, replaced });
  if (!text) return null;

  const damaged = Object.entries(troubles).filter(
    ([, trouble]) => trouble === "damaged",
  );
  const dismiss = async () => {
    const question = {
      title: "Carry on without them?",
      message: `${tellTroubles(Object.fromEntries(damaged))} They will be set aside, and Settings can still export the damaged data.`,
      action: "Carry on",
    };
    if (!damaged.length || (await confirm(question)))
      await save(
        dismissLosses,
        damaged.map(([name]) => name),
      );
  };

  return (
    <Notice tone="danger" role="alert" text={text}>
      <WrappingRow>
        {Object.keys(troubles).length > 0 && (
          <Button
            look="small"
            label="Read again"
            onPress={() => dispatch(catchUp())}
          />
        )}
        {damaged.length + replaced.length > 0 && (
          <Button look="small" label="Dismiss" onPress={dismiss} />
        )}
      </WrappingRow>
    </Notice>
  );
};

const GradingNotice = () => {
  const dispatch = useDispatch();
  const failure = useFocusedSelector(selectGradingFailure);
  if (!failure) return null;
  return (
    <Notice
      tone="warning"
      role="alert"
      text={`A grade in the Decision Log could not be saved. ${tellSaveFailure(failure)}`}
    >
      <Button
        look="small"
        label="Grade again"
        onPress={() => dispatch(gradeInBackground())}
      />
    </Notice>
  );
};

/** Says what storage has failed to load or to keep. Shows nothing while all is well. */
const TroubleNotice = () => (
  <>
    <LossNotice />
    <GradingNotice />
  </>
);

export default TroubleNotice;
