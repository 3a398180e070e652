import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { fontFamilies } from './theme.js';

export const fontAssets = {
  [fontFamilies.normal]: interRegular,
  [fontFamilies.medium]: interMedium,
  [fontFamilies.semibold]: interSemiBold,
  [fontFamilies.bold]: interBold,
};
