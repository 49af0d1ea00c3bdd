import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellCurrencyRow } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import ExpiryBadges from "./ExpiryBadges";

const CurrencyRow = ({ currencyId }) => {
  const navigation = useNavigation();
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return null;
  const { balance, age, loss, badges, isWorthHolding } =
    tellCurrencyRow(description);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(routes.currencyDetail, { currencyId })}
    >
      <WrappingRow style={styles.line}>
        <StyledText look="title" style={styles.start}>
          {description.currency.name}
        </StyledText>
        <StyledText look="caption">{age}</StyledText>
        <StyledText look={description.deadlines.isExpired ? "lead" : "title"}>
          {balance}
        </StyledText>
      </WrappingRow>
      <WrappingRow style={styles.line}>
        <StyledText look="caption" style={styles.start}>
          {loss}
        </StyledText>
        <ExpiryBadges badges={badges} />
        {isWorthHolding && <Pill text="Worth holding" tone="good" />}
      </WrappingRow>
    </Card>
  );
};

export default memo(CurrencyRow);

const styles = StyleSheet.create({
  card: { gap: 1, paddingVertical: 7, paddingHorizontal: 12 },
  line: { minHeight: 22 },
  start: { flexGrow: 1, flexShrink: 1 },
});
