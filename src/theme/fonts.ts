import { loadAsync } from 'expo-font';

export const font = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold', heavy: 'Pretendard-ExtraBold' };

export const loadFonts = (): Promise<unknown> =>
  loadAsync({
    [font.regular]: require('@/assets/generated/fonts/Pretendard-Regular.otf'),
    [font.bold]: require('@/assets/generated/fonts/Pretendard-Bold.otf'),
    [font.heavy]: require('@/assets/generated/fonts/Pretendard-ExtraBold.otf'),
  });
