import { StyleSheet } from "react-native";
import Card from "@components/cards/Card";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";

const PreviewRow = ({ name, balance, lines, notes }) => (
  <Card style={styles.card}>
    <WrappingRow spread>
      <StyledText look="title" style={styles.name}>
        {name}
      </StyledText>
      <StyledText look="title">{balance}</StyledText>
    </WrappingRow>
    {lines.map((line) => (
      <StyledText key={line}>{line}</StyledText>
    ))}
    {notes.length > 0 && (
      <StyledText look="caption">{notes.join(" ")}</StyledText>
    )}
  </Card>
);

export default PreviewRow;

const styles = StyleSheet.create({ card: { gap: 2 }, name: { flexShrink: 1 } });
