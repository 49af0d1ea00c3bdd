// Each role's colour by day and by night.
const ROLES = {
  page: ["#FFFFFF", "#121212"],
  card: ["#FFFFFF", "#1C1F22"],
  backdrop: ["#D6ECF6", "#000000"],
  scrim: ["rgba(18, 18, 18, 0.45)", "rgba(0, 0, 0, 0.7)"],
  text: ["#121212", "#F2F4F5"],
  mutedText: ["#4A5B69", "#B4C0C9"],
  hairline: ["#E5E7EB", "#33393F"],
  quiet: ["#E9E9E9", "#2A2F34"],
  quietWash: ["#F3F4F5", "#1F2327"],
  action: ["#121212", "#F2F4F5"],
  onAction: ["#FFFFFF", "#121212"],
  link: ["#175A8A", "#8CC8F0"],
  input: ["#BBDEF0", "#23404F"],
  selected: ["#BBDEF0", "#2C5266"],
  tabBand: ["#BBDEF0", "#1B3340"],
  highlight: ["#D6ECF6", "#182D39"],
  good: ["#1B7A34", "#6FCF8B"],
  goodWash: ["#E6F4EA", "#17301F"],
  warning: ["#FFC107", "#FFC107"],
  onWarning: ["#121212", "#121212"],
  warningWash: ["#FFF3CD", "#372E10"],
  danger: ["#B02A37", "#FF8F99"],
  dangerWash: ["#FBE9EB", "#3A1B1F"],
  held: ["#1F6FA8", "#6CB8EE"],
  cost: ["#B45309", "#F2A45C"],
  stripes: ["#CBE6D2", "#25482F"],
  inflation: ["#7B4FB8", "#BE9CF0"],
  devaluation: ["#0B7F7A", "#4FCFC6"],
};

const palette = (at) =>
  Object.fromEntries(
    Object.entries(ROLES).map(([role, pair]) => [role, pair[at]]),
  );

const palettes = { light: palette(0), dark: palette(1) };

export default palettes;
