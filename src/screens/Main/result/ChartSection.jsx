import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AddIcon } from "@assets/icons";
import Button from "@components/Button";
import ChartCard from "@components/charts/ChartCard";
import PlanChart from "@components/charts/PlanChart";
import { framedRange } from "@components/charts/planLayout";
import WrappingRow from "@components/WrappingRow";
import { cautiousPlan, HORIZON_MONTHS } from "@core";

const ChartSection = ({ plan, onOpenMonth, onOpenWorkings, onAddComing }) => {
  const [isWide, setIsWide] = useState(false);
  const drawn = useMemo(() => cautiousPlan(plan), [plan]);
  const framed = framedRange(drawn);

  return (
    <>
      <ChartCard>
        <PlanChart
          plan={drawn}
          lastMonth={isWide ? HORIZON_MONTHS : framed}
          onOpenMonth={onOpenMonth}
        />
      </ChartCard>
      <WrappingRow style={styles.buttons}>
        {onAddComing && (
          <Button
            look="small"
            label="Add what is coming"
            Icon={AddIcon}
            onPress={onAddComing}
            style={styles.button}
          />
        )}
        {framed < HORIZON_MONTHS && (
          <Button
            look="small"
            label={
              isWide ? `First ${framed} months` : `All ${HORIZON_MONTHS} months`
            }
            onPress={() => setIsWide(!isWide)}
            style={styles.button}
          />
        )}
        <Button
          look="small"
          label="How this was worked out"
          onPress={onOpenWorkings}
          style={styles.button}
        />
      </WrappingRow>
    </>
  );
};

export default ChartSection;

const styles = StyleSheet.create({
  buttons: { rowGap: 8 },
  button: { flexGrow: 1 },
});
