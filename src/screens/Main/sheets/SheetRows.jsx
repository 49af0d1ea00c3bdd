import { useNavigation } from "@react-navigation/native";
import MenuRow from "@components/MenuRow";
import routes from "@config/routes";
import { useExport } from "@hooks/useExport";
import { balancesFile } from "@redux/thunks/sheetThunks";

/** The two rows of Settings that lead to and from a spreadsheet. */
const SheetRows = () => {
  const navigation = useNavigation();
  const offer = useExport();
  return (
    <>
      <MenuRow
        label="Import balances"
        detail="From a CSV file or pasted cells"
        onPress={() => navigation.navigate(routes.balanceImport)}
      />
      <MenuRow
        label="Export balances"
        detail="A CSV file with their history. Only a backup has trips, batches and one-offs too."
        onPress={() => offer(balancesFile)}
      />
    </>
  );
};

export default SheetRows;
