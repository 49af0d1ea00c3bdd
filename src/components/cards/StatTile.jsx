import { StyleSheet } from "react-native";
import { GUTTER, sized, tones, useColors } from "@assets/theme";
import { useColumn } from "@utils/useColumn";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const PADDING = 12;
const BOLD_CHARACTER_WIDTH = 0.58;

/** A stat tile that is one of a SideBySide, and leads to its workings. A long figure shrinks to stay on one line. */
const StatTile = ({
  label,
  value,
  caption,
  size = 21,
  isWords = false,
  tone = "plain",
  onPress,
}) => {
  const colors = useColors();
  const { width, fontScale, fitsPairs, scale } = useColumn();
  const inner = width - 2 * GUTTER;
  const room = (fitsPairs ? (inner - 10) / 2 : inner) - 2 * PADDING;
  const fitting = Math.floor(
    room / (value.length * BOLD_CHARACTER_WIDTH * fontScale),
  );

  return (
    <TouchTarget
      onPress={onPress}
      accessibilityHint="Shows how this was worked out"
      style={[styles.tile, { backgroundColor: colors[tones[tone].wash] }]}
    >
      <StyledText look="caption">{label}</StyledText>
      <StyledText
        look="title"
        style={sized(isWords ? 17 : Math.min(scale(size), fitting))}
      >
        {value}
      </StyledText>
      {caption ? <StyledText look="caption">{caption}</StyledText> : null}
    </TouchTarget>
  );
};

export default StatTile;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: PADDING,
    paddingVertical: 10,
    borderRadius: 12,
  },
});
