import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Button from "@components/Button";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellLoggedVerdict } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign } from "@redux/selectors";

const TONES = { pending: "plain", right: "good", wrong: "danger" };

const LoggedVerdict = ({ verdict }) => {
  const navigation = useNavigation();
  const { inputs, title, saved, status, prediction, tests } = tellLoggedVerdict(
    verdict,
    useFocusedSelector(selectDollarSign),
  );

  const openWorkings = () =>
    navigation.navigate(routes.verdictWorkings, { verdictId: verdict.id });

  return (
    <Card>
      <WrappingRow spread>
        <StyledText look="title" style={styles.title}>
          {title}
        </StyledText>
        <Pill text={status} tone={TONES[verdict.status]} />
      </WrappingRow>
      <StyledText look="caption">{saved}</StyledText>
      <StyledText>{prediction}</StyledText>
      {tests.map((line) => (
        <StyledText key={line} look="label">
          {line}
        </StyledText>
      ))}
      <WrappingRow>
        <Button
          look="small"
          style={styles.action}
          label="Record outcome"
          onPress={() =>
            navigation.navigate(routes.outcomeEdit, { verdictId: verdict.id })
          }
        />
        {inputs && (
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
});
