import { useCallback, useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { monthTeller } from "@core";
import { useColumn } from "@utils/useColumn";
import { clamp } from "./axes";
import { chartWidth } from "./ChartCard";
import ChartCursor from "./ChartCursor";
import MonthReadout from "./MonthReadout";
import PlanDrawing from "./PlanDrawing";
import { layOutPlan } from "./planLayout";
import { MonthWords } from "./ReadoutValue";
import ScrubSurface from "./ScrubSurface";

/** The two lines up to `lastMonth`, and the figures of the month under the cursor. */
const PlanChart = ({ plan, lastMonth, onOpenMonth }) => {
  const column = useColumn();
  const { fontScale } = column;
  const width = chartWidth(column);
  const plotHeight = column.scale(160);
  const layout = useMemo(
    () => layOutPlan(plan, { width, plotHeight, lastMonth, fontScale }),
    [plan, width, plotHeight, lastMonth, fontScale],
  );

  const [picked, setPicked] = useState(null);
  const t = Math.min(
    picked ?? (plan.booking ?? plan.toReach)?.t ?? 0,
    lastMonth,
  );
  const tellMonth = useMemo(() => monthTeller(plan), [plan]);
  const words = tellMonth(t);
  // With no booking month there is no cost of waiting, until the user picks a month to wait for.
  const hasCosts = picked !== null || plan.booking !== null;

  const handleOpen = useLatestCallback(() => onOpenMonth(t));
  const handlePoint = useCallback(
    (position) => setPicked(layout.monthAt(position)),
    [layout],
  );

  return (
    <>
      <ScrubSurface
        aria-label="Chart of points held and trip cost, by month"
        aria-valuemin={0}
        aria-valuemax={lastMonth}
        aria-valuenow={t}
        aria-valuetext={words.spoken}
        onPoint={handlePoint}
        onStep={(step) => setPicked(clamp(t + step, 0, lastMonth))}
      >
        <PlanDrawing layout={layout} />
        {picked !== null && (
          <ChartCursor
            layout={layout}
            point={plan.months[t]}
            showsHeld={words.isKnown}
          />
        )}
      </ScrubSurface>
      <MonthWords value={words}>
        <MonthReadout hasCosts={hasCosts} onPress={handleOpen} />
      </MonthWords>
    </>
  );
};

export default PlanChart;
