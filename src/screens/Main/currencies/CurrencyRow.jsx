import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellCurrency } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import ExpiryBadges from "./ExpiryBadges";

const CurrencyRow = ({ currencyId }) => {
  const navigation = useNavigation();
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return null;
  const { balance, loss, badges, holding } = tellCurrency(description);

  return (
    <Card
      onPress={() => navigation.navigate(routes.currencyDetail, { currencyId })}
    >
      <WrappingRow spread>
        <StyledText look="title" style={styles.name}>
          {description.currency.name}
        </StyledText>
        <StyledText look={description.deadlines.isExpired ? "lead" : "section"}>
          {balance}
        </StyledText>
      </WrappingRow>
      <StyledText look="muted">{loss.line}</StyledText>
      <WrappingRow>
        <ExpiryBadges badges={badges} />
        {holding && <Pill text="Worth holding" tone="good" />}
      </WrappingRow>
    </Card>
  );
};

export default memo(CurrencyRow);

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
