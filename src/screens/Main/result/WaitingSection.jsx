import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import Card from "@components/cards/Card";
import GrowthPicture from "@components/charts/GrowthPicture";
import StyledText from "@components/StyledText";
import Section from "@components/Section";
import { tellHalves } from "@core";

const HALF_COLORS = [colors.cost, colors.held];

const WaitingSection = ({ plan, onOpenRow }) => {
  const halves = tellHalves(plan);
  if (!halves.length) return null;
  const amounts = halves.flatMap(({ series }) => series);
  const range = [Math.min(...amounts), Math.max(...amounts)];

  return (
    <Section
      title={
        plan.lapse ? "The wait, if kept alive" : "The two halves of the wait"
      }
    >
      {halves.map(({ rowId, label, value, text, series, isGain }, at) => (
        <Card key={rowId} onPress={() => onOpenRow(rowId)}>
          <View style={styles.head}>
            <View style={styles.figure}>
              <StyledText look="label">{label}</StyledText>
              <StyledText look="page" style={isGain && styles.gain}>
                {value}
              </StyledText>
            </View>
            <GrowthPicture
              series={series}
              range={range}
              color={isGain ? colors.green : HALF_COLORS[at]}
            />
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
  gain: { color: colors.green },
});
