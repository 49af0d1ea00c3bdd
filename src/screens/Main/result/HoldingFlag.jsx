import { themedStyles } from "@assets/theme";
import StyledText from "@components/StyledText";
import TouchTarget from "@components/TouchTarget";

/** The worth-holding flag, kept short enough for the first screenful. */
const HoldingFlag = ({ reason, against, onPress }) => {
  const styles = useStyles();
  return (
    <TouchTarget onPress={onPress} style={styles.flag}>
      <StyledText>
        <StyledText look="label">Worth holding. </StyledText>
        {reason}
      </StyledText>
      {against ? (
        <StyledText look="caption">{`Pulling the other way: ${against}`}</StyledText>
      ) : null}
    </TouchTarget>
  );
};

export default HoldingFlag;

const useStyles = themedStyles((colors) => ({
  flag: {
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: colors.goodWash,
  },
}));
