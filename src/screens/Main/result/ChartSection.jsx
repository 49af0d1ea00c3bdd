import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "@components/Button";
import ChartCard from "@components/charts/ChartCard";
import PlanChart from "@components/charts/PlanChart";
import { framedRange } from "@components/charts/planLayout";
import WrappingRow from "@components/WrappingRow";
import { HORIZON_MONTHS } from "@core";

const ChartSection = ({ plan, onOpenMonth, onOpenWorkings }) => {
  const [isWide, setIsWide] = useState(false);
  const framed = framedRange(plan);

  return (
    <>
      <ChartCard>
        <PlanChart
          plan={plan}
          lastMonth={isWide ? HORIZON_MONTHS : framed}
          onOpenMonth={onOpenMonth}
        />
      </ChartCard>
      <WrappingRow>
        <Button
          look="small"
          label="How this was worked out"
          onPress={onOpenWorkings}
          style={styles.action}
        />
        {framed < HORIZON_MONTHS && (
          <Button
            look="small"
            label={
              isWide ? `First ${framed} months` : `All ${HORIZON_MONTHS} months`
            }
            onPress={() => setIsWide(!isWide)}
            style={styles.action}
          />
        )}
      </WrappingRow>
    </>
  );
};

export default ChartSection;

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
