import { fontFamily } from "@utils/display";

const fonts = {
  regular: fontFamily("Roboto-Regular"),
  medium: fontFamily("Roboto-Medium"),
  bold: fontFamily("Roboto-Bold"),
};

export default fonts;
