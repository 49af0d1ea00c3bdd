import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { badgeTones } from "@assets/theme";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import Copy from "@components/Copy";
import Line from "@components/Line";
import routes from "@config/routes";
import { tellCurrency } from "@core";
import { useLive } from "@hooks/useLive";
import { selectDescription } from "@redux/selectors";

const CurrencyRow = ({ currencyId }) => {
  const navigation = useNavigation();
  const description = useLive(selectDescription, currencyId);
  if (!description) return null;
  const { balance, loss, badge, holding } = tellCurrency(description);

  return (
    <Card
      onPress={() => navigation.navigate(routes.currencyDetail, { currencyId })}
    >
      <Line spread>
        <Copy look="title" style={styles.name}>
          {description.currency.name}
        </Copy>
        <Copy look="section">{balance}</Copy>
      </Line>
      <Copy look="muted">{loss.line}</Copy>
      <Line>
        <Pill text={badge} tone={badgeTones[description.answer.badge]} />
        {holding && <Pill text="Worth holding" tone="good" />}
      </Line>
    </Card>
  );
};

export default memo(CurrencyRow);

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
