import { Asset } from 'expo-asset';
import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import notoNastaliqUrdu from '../../assets/fonts/NotoNastaliqUrdu-Regular.ttf';

const MODULES_BY_FILE_NAME = {
  'Inter-Regular.ttf': interRegular,
  'Inter-SemiBold.ttf': interSemiBold,
  'Inter-Bold.ttf': interBold,
  'NotoNastaliqUrdu-Regular.ttf': notoNastaliqUrdu,
};

export const getFontAsset = (fileName) => Asset.fromModule(MODULES_BY_FILE_NAME[fileName]);
