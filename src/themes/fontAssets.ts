import interBold from "../../assets/fonts/Inter-Bold.ttf";
import interRegular from "../../assets/fonts/Inter-Regular.ttf";
import interSemiBold from "../../assets/fonts/Inter-SemiBold.ttf";
import jetBrainsMono from "../../assets/fonts/JetBrainsMono-Medium.ttf";
import { FONTS } from "./typography";

export const FONT_ASSETS = {
  [FONTS.regular]: interRegular,
  [FONTS.semibold]: interSemiBold,
  [FONTS.bold]: interBold,
  [FONTS.mono]: jetBrainsMono,
};
