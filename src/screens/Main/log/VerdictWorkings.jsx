import { tellLoggedVerdict } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign, selectVerdict } from "@redux/selectors";
import ReadOnlyWorkings from "../result/ReadOnlyWorkings";
import MissingRecordPage from "../storage/MissingRecordPage";

const VerdictWorkings = ({ route }) => {
  const verdict = useFocusedSelector(selectVerdict, route.params.verdictId);
  const dollarSign = useFocusedSelector(selectDollarSign);
  if (!verdict) return <MissingRecordPage noun="verdict" />;

  const { plan, title, saved } = tellLoggedVerdict(verdict, dollarSign);
  return (
    <ReadOnlyWorkings
      plan={plan}
      intro={`${title} · ${saved}. These are that day's figures, and later edits do not change them.`}
    />
  );
};

export default VerdictWorkings;
