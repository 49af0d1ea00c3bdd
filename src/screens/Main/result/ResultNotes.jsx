import Notice from "@components/cards/Notice";
import LogActivityButton from "../balances/LogActivityButton";

/** The facts that did not fit beside the verdict. */
const ResultNotes = ({ notes, onOpen }) =>
  notes.map((fact) => (
    <Notice
      key={fact.id}
      title={fact.title}
      text={fact.text}
      tone={fact.isWarning ? "warning" : "plain"}
      onPress={fact.activityOf ? undefined : () => onOpen(fact)}
    >
      {fact.activityOf && <LogActivityButton currencyId={fact.activityOf} />}
    </Notice>
  ));

export default ResultNotes;
