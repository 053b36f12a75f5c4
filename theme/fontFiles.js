import { fonts } from './type';

export const fontFiles = {
  [fonts.medium]: require('../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fonts.semiBold]: require('../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [fonts.serif]: require('../assets/fonts/Lora-Bold.ttf'),
  [fonts.icons]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};
