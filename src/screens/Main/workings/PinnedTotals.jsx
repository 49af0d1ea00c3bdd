import { memo } from "react";
import { View } from "react-native";
import { GUTTER, themedStyles } from "@assets/theme";
import PlanTotals from "@components/cards/PlanTotals";
import StyledText from "@components/StyledText";
import { useColumn } from "@utils/useColumn";
import { useGreatestHeight } from "@utils/useGreatestHeight";

/** Stays above the rows, so that the answer is in view while an assumption is edited. */
const PinnedTotals = ({ figures }) => {
  const styles = useStyles();
  const { fitsPairs } = useColumn();
  // A strip that shrank again would move the field that is being typed in, key after key.
  const [minHeight, handleLayout] = useGreatestHeight();
  return (
    <View
      aria-live="polite"
      testID="pinned-totals"
      onLayout={handleLayout}
      style={[styles.strip, { minHeight }]}
    >
      {fitsPairs ? (
        <PlanTotals figures={figures} />
      ) : (
        // With large text and a keyboard there is room for the figures alone.
        <StyledText look="label">
          {figures
            .map(({ value, caption }) =>
              caption ? `${value} ${caption}` : value,
            )
            .join(" · ")}
        </StyledText>
      )}
    </View>
  );
};

const showsTheSame = (before, after) =>
  JSON.stringify(before.figures) === JSON.stringify(after.figures);

export default memo(PinnedTotals, showsTheSame);

const useStyles = themedStyles((colors) => ({
  strip: {
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.highlight,
  },
}));
