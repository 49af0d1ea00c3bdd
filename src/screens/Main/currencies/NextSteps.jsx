import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import MenuRow from "@components/MenuRow";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectIsPro, selectVisibleTrips } from "@redux/selectors";
import { useMissingData } from "../storage/useMissingData";
import { useProLink } from "../subscription/useProLink";

/** What stands under a list of `count` currencies: the ways to begin, the next step, and the tools for several. */
const NextSteps = ({ count }) => {
  const navigation = useNavigation();
  const { open, Lock } = useProLink();
  const isPro = useFocusedSelector(selectIsPro);
  const hasTrips = useFocusedSelector(selectVisibleTrips).shown.length > 0;
  const isMissingData = Boolean(useMissingData("currencies", "trips"));

  return (
    <View style={styles.stack}>
      {count === 0 && !isMissingData && (
        <>
          <MenuRow
            label="See a worked example"
            onPress={() => navigation.navigate(routes.example)}
          />
          <MenuRow
            label="Import from a spreadsheet"
            onPress={() => navigation.navigate(routes.balanceImport)}
          />
        </>
      )}
      {count > 0 && !hasTrips && !isMissingData && (
        <Notice
          title="Next, a trip"
          text="Give its price in points and in cash, and see the month when you can book it."
        >
          <Button
            label="Plan a trip"
            onPress={() => navigation.navigate(routes.tripEdit)}
          />
        </Notice>
      )}
      {count > (isPro ? 0 : 1) && (
        <>
          <MenuRow
            label="Burn Order"
            name="Burn Order"
            detail="Which points to spend first"
            Icon={Lock}
            onPress={() => open(routes.burnOrder)}
          />
          <MenuRow
            label="Transfer Paths"
            name="Transfer Paths"
            detail="Move points between programmes"
            Icon={Lock}
            onPress={() => open(routes.transferPaths)}
          />
        </>
      )}
    </View>
  );
};

export default NextSteps;

const styles = StyleSheet.create({ stack: { gap: 8, marginTop: 4 } });
