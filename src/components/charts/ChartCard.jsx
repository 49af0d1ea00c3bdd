import { StyleSheet } from "react-native";
import { GUTTER } from "@assets/theme";
import Card from "../cards/Card";

const PADDING = 10;
const BORDER = 1;

/** Known without measuring, so that a chart is drawn with its page and not a frame later. */
export const chartWidth = (column) =>
  column.width - 2 * (GUTTER + PADDING + BORDER);

const ChartCard = ({ children }) => <Card style={styles.card}>{children}</Card>;

export default ChartCard;

const styles = StyleSheet.create({ card: { padding: PADDING, gap: 4 } });
