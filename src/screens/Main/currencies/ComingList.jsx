import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { badgeTones } from "@assets/theme";
import Button from "@components/Button";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellComing } from "@core";

const ADD = "Add what is coming";

/** A currency's expected arrivals, spends and batches. With none, only the way to add one. */
const ComingList = ({ description }) => {
  const navigation = useNavigation();
  const rows = tellComing(description);
  const open = (changeId) =>
    navigation.navigate(routes.changeEdit, {
      currencyId: description.currency.id,
      changeId,
    });

  const renderRow = ({ id, title, detail, badge, badgeText }) => (
    <Card key={id} onPress={() => open(id)}>
      <StyledText look="label">{title}</StyledText>
      <StyledText look="caption">{detail}</StyledText>
      {badge && (
        <WrappingRow>
          <Pill text={badgeText} tone={badgeTones[badge]} />
        </WrappingRow>
      )}
    </Card>
  );

  if (rows.length === 0) {
    return (
      <View style={styles.alone}>
        <MenuRow
          label={ADD}
          name={ADD}
          detail="A bonus, a planned spend, or a batch that expires"
          onPress={open}
        />
      </View>
    );
  }
  return (
    <Section title="What is coming">
      <ShowMoreList
        items={rows}
        count={6}
        noun="changes"
        renderItem={renderRow}
      />
      <Button look="small" label={ADD} onPress={open} />
    </Section>
  );
};

export default ComingList;

const styles = StyleSheet.create({ alone: { marginTop: 12 } });
