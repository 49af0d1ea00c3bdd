import { StyleSheet } from "react-native";

// Stands in for react-native-svg, for the app and its icons: a browser draws SVG itself.

const shape =
  (Tag) =>
  ({ testID, style, ...props }) => (
    <Tag
      data-testid={testID}
      style={style && StyleSheet.flatten(style)}
      {...props}
    />
  );

export const Svg = shape("svg");
export const G = shape("g");
export const Path = shape("path");
export const Circle = shape("circle");
export const Ellipse = shape("ellipse");
export const Line = shape("line");
export const Polygon = shape("polygon");
export const Polyline = shape("polyline");
export const Rect = shape("rect");
export const Text = shape("text");

export default Svg;
