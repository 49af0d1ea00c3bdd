import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Action from "@components/Action";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import Copy from "@components/Copy";
import Line from "@components/Line";
import routes from "@config/routes";
import { tellLoggedVerdict } from "@core";
import { useLive } from "@hooks/useLive";
import { selectDollarSign } from "@redux/selectors";

const TONES = { pending: "plain", right: "good", wrong: "danger" };

const LoggedVerdict = ({ verdict }) => {
  const navigation = useNavigation();
  const { inputs, title, saved, status, prediction, tests } = tellLoggedVerdict(
    verdict,
    useLive(selectDollarSign),
  );

  const openWorkings = () =>
    navigation.navigate(routes.fixedWorkings, {
      inputs,
      intro: `${title} · ${saved}. These are that day's figures, and later edits do not change them.`,
    });

  return (
    <Card>
      <Line spread>
        <Copy look="title" style={styles.title}>
          {title}
        </Copy>
        <Pill text={status} tone={TONES[verdict.status]} />
      </Line>
      <Copy look="caption">{saved}</Copy>
      <Copy>{prediction}</Copy>
      {tests.map((line) => (
        <Copy key={line} look="label">
          {line}
        </Copy>
      ))}
      <Line>
        <Action
          look="small"
          style={styles.action}
          label="Record outcome"
          onPress={() =>
            navigation.navigate(routes.outcomeEdit, { verdictId: verdict.id })
          }
        />
        {inputs && (
          <Action
            look="small"
            label="How this was worked out"
            onPress={openWorkings}
            style={styles.action}
          />
        )}
      </Line>
    </Card>
  );
};

export default memo(LoggedVerdict);

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
