import { StyleSheet, View } from "react-native";
import Card from "@components/cards/Card";
import GrowthPicture from "@components/charts/GrowthPicture";
import Section from "@components/Section";
import StyledText from "@components/StyledText";
import { tellHalves } from "@core";

const WaitingSection = ({ plan, onOpenRow }) => {
  const halves = tellHalves(plan);
  if (!halves.length) return null;
  const amounts = halves.flatMap(({ series }) => series);
  const range = [Math.min(...amounts), Math.max(...amounts)];

  return (
    <Section
      title={
        plan.answer.lapsesFirst
          ? "The wait, if kept alive"
          : "The two halves of the wait"
      }
    >
      {halves.map(({ kind, rowId, label, value, text, series }) => (
        <Card key={kind} onPress={() => onOpenRow(rowId)}>
          <View style={styles.head}>
            <View style={styles.figure}>
              <StyledText look="label" color={kind}>
                {label}
              </StyledText>
              <StyledText look="page">{value}</StyledText>
            </View>
            <GrowthPicture series={series} range={range} color={kind} />
          </View>
          <StyledText look="muted">{text}</StyledText>
        </Card>
      ))}
    </Section>
  );
};

export default WaitingSection;

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 8 },
  figure: { flex: 1 },
});
