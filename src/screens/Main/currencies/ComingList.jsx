import { useNavigation } from "@react-navigation/native";
import { badgeTones } from "@assets/theme";
import Button from "@components/Button";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import Section from "@components/Section";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellComing } from "@core";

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

  const addButton = (
    <Button look="small" label="Add what is coming" onPress={() => open()} />
  );
  if (rows.length === 0) return addButton;
  return (
    <Section title="What is coming">
      <ShowMoreList
        items={rows}
        count={6}
        noun="changes"
        renderItem={renderRow}
      />
      {addButton}
    </Section>
  );
};

export default ComingList;
