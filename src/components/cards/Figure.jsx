import { StyleSheet } from "react-native";
import { GUTTER, sized, tones } from "@assets/theme";
import { useColumn } from "@utils/useColumn";
import Copy from "../Copy";
import Tap from "../Tap";

const PADDING = 12;
const BOLD_CHARACTER_WIDTH = 0.58;

/** A stat tile that is one of a Pair, and leads to its workings. A long figure shrinks to stay on one line. */
const Figure = ({
  label,
  value,
  caption,
  size = 21,
  isWords = false,
  tone = "plain",
  onPress,
}) => {
  const { width, fontScale, fitsPairs, scale } = useColumn();
  const inner = width - 2 * GUTTER;
  const room = (fitsPairs ? (inner - 10) / 2 : inner) - 2 * PADDING;
  const fitting = Math.floor(
    room / (value.length * BOLD_CHARACTER_WIDTH * fontScale),
  );

  return (
    <Tap
      onPress={onPress}
      accessibilityHint="Shows how this was worked out"
      style={[styles.tile, { backgroundColor: tones[tone].wash }]}
    >
      <Copy look="caption">{label}</Copy>
      <Copy
        look="title"
        style={sized(isWords ? 17 : Math.min(scale(size), fitting))}
      >
        {value}
      </Copy>
      {caption ? <Copy look="caption">{caption}</Copy> : null}
    </Tap>
  );
};

export default Figure;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: PADDING,
    paddingVertical: 10,
    borderRadius: 12,
  },
});
