import { ScrollView, useWindowDimensions, View } from "react-native";
import { themedStyles } from "@assets/theme";
import { useAnnouncement } from "@utils/useAnnouncement";
import Button from "../Button";
import StyledText from "../StyledText";
import Overlay from "./Overlay";
import Scrim from "./Scrim";

const Dialog = ({
  question: { title, message, choices, dismiss = "Cancel" },
  onAnswer,
}) => {
  const styles = useStyles();
  // The answers stay in view under a long question, and at large text leave it some room.
  const maxHeight = useWindowDimensions().height / 2;
  useAnnouncement(`${title}\n${message}`);
  return (
    <Overlay label={title} onDismiss={() => onAnswer()}>
      <Scrim style={styles.scrim}>
        <View style={styles.box}>
          <ScrollView
            persistentScrollbar
            style={styles.question}
            contentContainerStyle={styles.content}
          >
            <StyledText look="section" role="heading" aria-level={2}>
              {title}
            </StyledText>
            <StyledText role="alert">{message}</StyledText>
          </ScrollView>
          <ScrollView
            persistentScrollbar
            style={[styles.answers, { maxHeight }]}
            contentContainerStyle={styles.content}
          >
            {choices.map(({ label, value, look }) => (
              <Button
                key={label}
                label={label}
                look={look}
                onPress={() => onAnswer(value)}
              />
            ))}
            <Button
              label={dismiss}
              look={choices.length ? "quiet" : "primary"}
              onPress={onAnswer}
            />
          </ScrollView>
        </View>
      </Scrim>
    </Overlay>
  );
};

export default Dialog;

const useStyles = themedStyles((colors) => ({
  scrim: { paddingHorizontal: 20, paddingVertical: 56 },
  box: {
    flexShrink: 1,
    gap: 16,
    paddingVertical: 20,
    width: "100%",
    maxWidth: 380,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  question: { flexGrow: 0 },
  answers: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: 20 },
}));
