import { useNavigation } from "@react-navigation/native";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import MenuRow from "@components/MenuRow";
import ShowMoreList from "@components/ShowMoreList";
import routes from "@config/routes";
import ImportPage from "./ImportPage";

/** Leads to the currencies whose imported history has questions to answer. */
const OddImports = ({ currencies, onDone }) => {
  const navigation = useNavigation();
  return (
    <ImportPage footer={<Button label="Done" onPress={onDone} />}>
      {currencies.length ? (
        <Notice
          title="Imported, with a few questions"
          text="Some changes look like spending or a bonus, and would distort your earning rate. Open a currency to say what they were, now or later."
        />
      ) : (
        <Notice tone="good" title="Every change is explained" />
      )}
      <ShowMoreList
        items={currencies}
        count={12}
        noun="currencies"
        renderItem={({ id, name, detail }) => (
          <MenuRow
            key={id}
            label={name}
            detail={detail}
            onPress={() =>
              navigation.navigate(routes.currencyDetail, { currencyId: id })
            }
          />
        )}
      />
    </ImportPage>
  );
};

export default OddImports;
