import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import WrappingRow from "@components/WrappingRow";
import ShortNotice from "./ShortNotice";

/**
 * A question that stays on its screen until it is answered. `answers` are handlers by label.
 * With the name that it `foldsUnder`, it takes one line until it is opened.
 */
const QuestionNotice = ({
  title,
  text,
  tone = "warning",
  foldsUnder,
  answers,
}) => {
  const [isOpen, setIsOpen] = useState(!foldsUnder);
  if (!isOpen) {
    return (
      <ShortNotice
        tone={tone}
        text={`${foldsUnder}: ${title}`}
        action="Answer"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Notice tone={tone} title={title} text={text}>
      <WrappingRow style={styles.answers}>
        {Object.entries(answers).map(([label, onPress]) => (
          <Button
            key={label}
            look="small"
            label={label}
            onPress={onPress}
            style={styles.answer}
          />
        ))}
      </WrappingRow>
    </Notice>
  );
};

export default QuestionNotice;

const styles = StyleSheet.create({
  answers: { rowGap: 8, marginTop: 4 },
  answer: { flexGrow: 1 },
});
