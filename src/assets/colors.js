const colors = {
  ink: "#121212",
  white: "#FFFFFF",
  sky: "#BBDEF0",
  paleSky: "#D6ECF6",
  grey: "#E9E9E9",
  hairline: "#E5E7EB",
  muted: "#4A5B69",
  red: "#B02A37",
  paleRed: "#FBE9EB",
  green: "#1B7A34",
  paleGreen: "#E6F4EA",
  amber: "#FFC107",
  paleAmber: "#FFF3CD",
  held: "#1F6FA8",
  cost: "#B45309",
  inflation: "#7B4FB8",
  devaluation: "#0B7F7A",
  stripes: "#CBE6D2",
  scrim: "rgba(18, 18, 18, 0.45)",
};

export default colors;
