import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { tellMove } from "@core";

const TripMove = ({ trip, before, after }) => {
  const navigation = useNavigation();
  const tripId = trip.id;
  const move = tellMove({ before, after, tripId });
  if (!move) return null;
  return (
    <Card onPress={() => navigation.navigate(routes.tripResult, { tripId })}>
      <WrappingRow spread>
        <StyledText look="title" style={styles.name}>
          {trip.name}
        </StyledText>
        <Pill {...move.shift} />
      </WrappingRow>
      <StyledText>{move.figures.join("\n")}</StyledText>
      {move.conditions.length > 0 && (
        <StyledText look="caption">{move.conditions.join(" ")}</StyledText>
      )}
    </Card>
  );
};

export default memo(TripMove);

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
