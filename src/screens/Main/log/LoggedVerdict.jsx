import { useNavigation } from "@react-navigation/native";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { DeleteIcon } from "@assets/icons";
import Button from "@components/Button";
import Card from "@components/cards/Card";
import Notice from "@components/cards/Notice";
import Pill from "@components/cards/Pill";
import IconButton from "@components/IconButton";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellLoggedVerdict } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectDollarSign, selectOverdueText } from "@redux/selectors";
import { removeVerdict } from "@redux/thunks/verdictThunks";

const TONES = { pending: "plain", right: "good", wrong: "danger" };

const DELETE_QUESTION = {
  title: "Delete this verdict?",
  message: "It leaves the Decision Log and is never graded. Your trip stays.",
  action: "Delete",
};

const LoggedVerdict = ({ verdict }) => {
  const navigation = useNavigation();
  const save = useSave();
  const { confirm } = useDialog();
  const dollarSign = useFocusedSelector(selectDollarSign);
  const overdueText = useFocusedSelector(selectOverdueText, verdict);
  const {
    plan,
    title,
    saved,
    status,
    prediction,
    conditions,
    tests,
    hasOutcome,
  } = useMemo(
    () => tellLoggedVerdict(verdict, dollarSign),
    [verdict, dollarSign],
  );

  const handleDelete = async () => {
    if (await confirm(DELETE_QUESTION))
      await save(removeVerdict, { id: verdict.id });
  };

  const openWorkings = () =>
    navigation.navigate(routes.verdictWorkings, { verdictId: verdict.id });

  return (
    <Card>
      <WrappingRow spread>
        <StyledText look="title" style={styles.title}>
          {title}
        </StyledText>
        <View style={styles.status}>
          <Pill text={status} tone={TONES[verdict.status]} />
          {verdict.status === "pending" && (
            <View style={styles.delete}>
              <IconButton
                name="Delete verdict"
                Icon={DeleteIcon}
                fill="card"
                onPress={handleDelete}
              />
            </View>
          )}
        </View>
      </WrappingRow>
      <StyledText look="caption">{saved}</StyledText>
      <StyledText>{prediction}</StyledText>
      {conditions.map((line) => (
        <StyledText key={line} look="muted">
          {line}
        </StyledText>
      ))}
      {overdueText && <Notice tone="warning" text={overdueText} />}
      {tests.map((line) => (
        <StyledText key={line} look="label">
          {line}
        </StyledText>
      ))}
      <WrappingRow>
        <Button
          look="small"
          style={styles.action}
          label={hasOutcome ? "Change outcome" : "Record outcome"}
          onPress={() =>
            navigation.navigate(routes.outcomeEdit, { verdictId: verdict.id })
          }
        />
        {plan && (
          <Button
            look="small"
            label="How this was worked out"
            onPress={openWorkings}
            style={styles.action}
          />
        )}
      </WrappingRow>
    </Card>
  );
};

export default memo(LoggedVerdict);

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
  status: { flexDirection: "row", alignItems: "center" },
  // Its touch target reaches into the card's padding, so that the heading is no taller for it.
  delete: { marginVertical: -11, marginRight: -11 },
});
