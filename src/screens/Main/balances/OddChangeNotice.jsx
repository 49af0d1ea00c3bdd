import { answerTo, tellOddChange } from "@core";
import { useSave } from "@hooks/useSave";
import { saveUpdate } from "@redux/thunks/currencyThunks";
import QuestionNotice from "./QuestionNotice";
import { useUpdateQuestions } from "./useUpdateQuestions";

const OddChangeNotice = ({ description, odd, foldsUnder, onOpenSheet }) => {
  const save = useSave();
  const { askAboutMatch } = useUpdateQuestions(description);
  const { id: currencyId, name } = description.currency;
  const { title, message, choices } = tellOddChange(odd, name);

  const handleChoice = async (choice) => {
    const answer = answerTo(odd, choice);
    const closing = await askAboutMatch([answer]);
    const isSaved =
      closing &&
      (await save(saveUpdate, { ...answer, ...closing, currencyId }));
    if (isSaved && choice === "amount")
      onOpenSheet({
        currencyId,
        update: { ...odd.update, ...answer },
        asksAmount: true,
      });
  };

  return (
    <QuestionNotice
      title={title}
      text={message}
      foldsUnder={foldsUnder}
      answers={Object.fromEntries(
        choices.map(({ label, value }) => [label, () => handleChoice(value)]),
      )}
    />
  );
};

export default OddChangeNotice;
