import Button from "@components/Button";
import { tellDateQuestion } from "@core";
import QuestionNotice from "../balances/QuestionNotice";
import ImportPage from "./ImportPage";

const DateQuestion = ({ doubt, onAnswer, onStartAgain }) => {
  const { title, text, choices } = tellDateQuestion(doubt);
  return (
    <ImportPage
      footer={
        <Button look="quiet" label="Start again" onPress={onStartAgain} />
      }
    >
      <QuestionNotice
        title={title}
        text={text}
        answers={Object.fromEntries(
          choices.map(({ label, orders }) => [label, () => onAnswer(orders)]),
        )}
      />
    </ImportPage>
  );
};

export default DateQuestion;
