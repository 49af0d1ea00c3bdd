import { useNavigation } from "@react-navigation/native";
import { EditIcon } from "@assets/icons";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import ShowMoreList from "@components/ShowMoreList";
import routes from "@config/routes";
import { listComing } from "@core";

/** The dated changes that a trip's plan counts. Nothing shows when there are none. */
const ComingList = ({ tripId, plan }) => {
  const navigation = useNavigation();
  const items = listComing(plan);
  if (!items.length) return null;

  const renderItem = ({
    key,
    label,
    detail,
    currencyId,
    changeId,
    priceDate,
  }) => (
    <MenuRow
      key={key}
      label={label}
      detail={detail}
      Icon={EditIcon}
      onPress={() =>
        navigation.navigate(routes.changeEdit, {
          tripId,
          currencyId,
          changeId,
          priceDate,
        })
      }
    />
  );

  return (
    <Section title="What is coming">
      <ShowMoreList
        items={items}
        count={8}
        noun="changes"
        renderItem={renderItem}
      />
    </Section>
  );
};

export default ComingList;
