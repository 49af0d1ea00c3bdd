import { useDispatch } from "react-redux";
import Action from "@components/Action";
import Notice from "@components/cards/Notice";
import { tellTroubles } from "@core";
import { useLive } from "@hooks/useLive";
import { selectTroubles } from "@redux/selectors";
import { catchUp } from "@redux/upkeep";

/** Shows while any stored collection has failed to load. */
const TroubleNotice = () => {
  const dispatch = useDispatch();
  const troubles = tellTroubles(useLive(selectTroubles));
  if (!troubles) return null;
  return (
    <Notice
      tone="danger"
      role="alert"
      text={`${troubles} They are not shown, and have not been erased. Settings can export damaged data.`}
    >
      <Action
        look="small"
        label="Read again"
        onPress={() => dispatch(catchUp())}
      />
    </Notice>
  );
};

export default TroubleNotice;
