import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@assets/theme";
import { formatDay, formatPoints } from "@core";
import { useColumn } from "@utils/useColumn";
import { chartType, pointLabels, pointsAxis, timeLabels } from "./axes";
import ChartAxes from "./ChartAxes";
import ChartCard, { chartWidth } from "./ChartCard";

const MOST_DOTS = 40;

/** `updates` are in order, and span more than one day. */
const BalanceChart = ({ updates, formatDate = formatDay }) => {
  const colors = useColors();
  const column = useColumn();
  const width = chartWidth(column);
  const type = chartType(column.fontScale);
  const [first, last] = [updates[0], updates[updates.length - 1]];

  const axis = pointsAxis(
    updates.map(({ balance }) => balance),
    type,
  );
  const plot = { left: axis.left, right: width - 8, bottom: column.scale(120) };
  const x = scaleLinear(
    [Date.parse(first.date), Date.parse(last.date)],
    [plot.left + 6, plot.right],
  );
  const y = axis.scale.range([plot.bottom, type.height / 2]);
  const points = updates.map(({ date, balance }) => [
    x(Date.parse(date)),
    y(balance),
  ]);
  const ends = [first, last].map(({ date }) => ({
    text: formatDate(date),
    at: x(Date.parse(date)),
  }));
  const layout = {
    plot,
    isCut: axis.isCut,
    type,
    pointLabels: pointLabels(axis, type),
    timeLabels: timeLabels([ends], {
      y: plot.bottom + type.underPlot,
      type,
      width,
    }),
  };
  const stroke = {
    fill: "none",
    stroke: colors.held,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };

  return (
    <ChartCard>
      <View
        accessible
        role="img"
        aria-label={`Balance history, from ${formatPoints(first.balance)} on ${ends[0].text} to ${formatPoints(last.balance)} on ${ends[1].text}`}
      >
        <Svg
          width={width}
          height={plot.bottom + type.underPlot + type.height}
          aria-hidden
        >
          <ChartAxes layout={layout} />
          <Path d={line()(points)} strokeWidth={2.5} {...stroke} />
          {points.length <= MOST_DOTS && (
            <Path
              d={points.map((point) => `M${point}h0.01`).join("")}
              strokeWidth={7}
              {...stroke}
            />
          )}
        </Svg>
      </View>
    </ChartCard>
  );
};

export default memo(BalanceChart);
