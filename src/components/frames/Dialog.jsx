import { ScrollView } from "react-native";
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
  useAnnouncement(`${title}\n${message}`);
  return (
    <Overlay label={title} onDismiss={() => onAnswer()}>
      <Scrim style={styles.scrim}>
        <ScrollView style={styles.box} contentContainerStyle={styles.content}>
          <StyledText look="section" role="heading" aria-level={2}>
            {title}
          </StyledText>
          <StyledText role="alert" style={styles.message}>
            {message}
          </StyledText>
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
      </Scrim>
    </Overlay>
  );
};

export default Dialog;

const useStyles = themedStyles((colors) => ({
  scrim: { paddingHorizontal: 20, paddingVertical: 56 },
  box: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 380,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  content: { gap: 8, padding: 20 },
  message: { marginBottom: 8 },
}));
