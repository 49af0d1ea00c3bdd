import { GUTTER } from "@assets/theme";

export const pageContent = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: GUTTER,
  paddingTop: 4,
  paddingBottom: 24,
};
