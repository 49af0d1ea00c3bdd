import { useDispatch } from "react-redux";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import { tellTroubles } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectTroubles } from "@redux/selectors";
import { catchUp } from "@redux/upkeep";

/** Shows while any stored collection has failed to load. */
const TroubleNotice = () => {
  const dispatch = useDispatch();
  const troubles = tellTroubles(useFocusedSelector(selectTroubles));
  if (!troubles) return null;
  return (
    <Notice
      tone="danger"
      role="alert"
      text={`${troubles} They are not shown, and have not been erased. Settings can export damaged data.`}
    >
      <Button
        look="small"
        label="Read again"
        onPress={() => dispatch(catchUp())}
      />
    </Notice>
  );
};

export default TroubleNotice;
