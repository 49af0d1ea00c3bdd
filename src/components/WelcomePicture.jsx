import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import palettes from "@assets/colors";

// Each drawing brings its own pale disc, so it keeps its daytime colours at night.
const day = palettes.light;

const outline = {
  stroke: day.text,
  strokeWidth: 4,
  strokeLinecap: "round",
  strokeLinejoin: "round",
};
const stroke = (color, strokeWidth) => ({
  ...outline,
  fill: "none",
  stroke: color,
  strokeWidth,
});

const PICTURES = {
  typing: (
    <G>
      <Rect
        x={68}
        y={28}
        width={104}
        height={184}
        rx={16}
        fill={day.card}
        {...outline}
      />
      <Rect x={82} y={58} width={76} height={30} rx={8} fill={day.input} />
      <Path d="M92 73h34M138 65v16" {...outline} />
      {[0, 1, 2, 3, 4, 5, 6, 7, 8].map((key) => (
        <Rect
          key={key}
          x={82 + (key % 3) * 27}
          y={112 + Math.floor(key / 3) * 28}
          width={22}
          height={22}
          rx={6}
          fill={key === 4 ? day.held : day.quiet}
        />
      ))}
      <Circle cx={186} cy={166} r={26} fill={day.warning} {...outline} />
      <Path d="m186 153 4 9 9 4-9 4-4 9-4-9-9-4 9-4z" fill={day.text} />
    </G>
  ),
  lines: (
    <G>
      <Rect
        x={24}
        y={48}
        width={192}
        height={144}
        rx={16}
        fill={day.card}
        {...outline}
      />
      <Rect x={132} y={62} width={70} height={116} rx={6} fill={day.goodWash} />
      <Path
        d="m42 128 156-30"
        {...stroke(day.cost, 5)}
        strokeDasharray="8 11"
      />
      <Path d="m42 170 156-103" {...stroke(day.held, 6)} />
      <Circle cx={132} cy={111} r={10} fill={day.card} {...outline} />
    </G>
  ),
  sums: (
    <G>
      <Rect
        x={52}
        y={32}
        width={128}
        height={172}
        rx={14}
        fill={day.card}
        {...outline}
      />
      <Path d="M106 68h52M106 100h52" {...stroke(day.input, 10)} />
      <Path
        d="M72 100h16M80 92v16M72 126h88M72 148h16M72 158h16"
        {...outline}
      />
      <Path d="M106 153h30" {...stroke(day.held, 10)} />
      <Path
        d="m204 108 14 10-46 64-18 10 4-20z"
        fill={day.warning}
        {...outline}
      />
    </G>
  ),
};

const WelcomePicture = ({ name, size }) => (
  <Svg width={size} height={size} viewBox="0 0 240 240" aria-hidden>
    <Circle cx={120} cy={120} r={116} fill={day.highlight} />
    {PICTURES[name]}
  </Svg>
);

export default WelcomePicture;
