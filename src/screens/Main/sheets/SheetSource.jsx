import { StyleSheet, TextInput } from "react-native";
import { useDispatch } from "react-redux";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import TextField from "@components/fields/TextField";
import StyledText from "@components/StyledText";
import { WHAT_TO_SAVE } from "@core";
import { useDialog } from "@hooks/useDialog";
import { chooseSheet } from "@redux/thunks/sheetThunks";
import ImportPage from "./ImportPage";

const EXAMPLE = "Programme, Balance\nFlying Blue, 18250\nWorld of Hyatt, 22000";

const CellsInput = ({ style, ...props }) => (
  <TextInput {...props} multiline style={[style, styles.cells]} />
);

/** Takes a file or pasted cells, and shows the `problem` with the last one. */
const SheetSource = ({ pasted, problem, isAboutPasted, onPaste, onSheet }) => {
  const dispatch = useDispatch();
  const { tell } = useDialog();

  const handleChoose = async () => {
    try {
      const text = await dispatch(chooseSheet());
      if (text !== null) onSheet({ text });
    } catch (error) {
      await tell("Not imported", `${error.message}\n\n${WHAT_TO_SAVE}`);
    }
  };

  const handlePaste = (text) => {
    onSheet(null);
    onPaste(text);
  };

  return (
    <ImportPage
      footer={
        <Button
          label="Preview"
          onPress={() => onSheet({ text: pasted, isPasted: true })}
        />
      }
    >
      <StyledText look="muted">
        Your sheet needs a Programme column and a Balance column. It can also
        have Date and Expiry. Several dated rows for one programme are its
        history.
      </StyledText>
      <Button look="quiet" label="Choose a CSV file" onPress={handleChoose} />
      {problem && !isAboutPasted ? (
        <Notice
          tone="danger"
          role="alert"
          title="That file cannot be imported"
          text={problem}
        />
      ) : null}
      <TextField
        label="Or paste the cells"
        hint="Copy them with their headings."
        placeholder={EXAMPLE}
        error={isAboutPasted ? problem : undefined}
        value={pasted}
        onChange={handlePaste}
        Input={CellsInput}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="default"
      />
    </ImportPage>
  );
};

export default SheetSource;

const styles = StyleSheet.create({
  cells: { height: 140, paddingVertical: 10, textAlignVertical: "top" },
});
