import { useNavigation } from "@react-navigation/native";
import Button from "@components/Button";
import StyledText from "@components/StyledText";
import routes from "@config/routes";
import { BATCHES_ARE_IN } from "@core";
import { useSave } from "@hooks/useSave";
import { saveCurrency } from "@redux/thunks/currencyThunks";

/** Asks for the batches of a programme whose points expire in no other way. */
const BatchRequest = ({ currencyId, hasBatches }) => {
  const navigation = useNavigation();
  const save = useSave();
  return (
    <>
      <StyledText>
        These points expire in batches. Your account lists each one with its
        date. Until they are all here, the expiry counts as unknown.
      </StyledText>
      <Button
        look="small"
        label="Add a batch"
        onPress={() =>
          navigation.navigate(routes.changeEdit, { currencyId, kind: "expire" })
        }
      />
      {hasBatches && (
        <Button
          look="small"
          label="That is all of them"
          onPress={() =>
            save(saveCurrency, { id: currencyId, ...BATCHES_ARE_IN })
          }
        />
      )}
    </>
  );
};

export default BatchRequest;
