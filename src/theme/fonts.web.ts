import { Asset } from 'expo-asset';

const stack = (name: string): string => `${name}-Latin, ${name}, system-ui, sans-serif`;

export const font = {
  regular: stack('Pretendard-Regular'),
  bold: stack('Pretendard-Bold'),
  heavy: stack('Pretendard-ExtraBold'),
};

const FILES: Record<string, number> = {
  'Pretendard-Regular': require('@/assets/generated/fonts/Pretendard-Regular.woff2'),
  'Pretendard-Bold': require('@/assets/generated/fonts/Pretendard-Bold.woff2'),
  'Pretendard-ExtraBold': require('@/assets/generated/fonts/Pretendard-ExtraBold.woff2'),
  'Pretendard-Regular-Latin': require('@/assets/generated/fonts/Pretendard-Regular-Latin.woff2'),
  'Pretendard-Bold-Latin': require('@/assets/generated/fonts/Pretendard-Bold-Latin.woff2'),
  'Pretendard-ExtraBold-Latin': require('@/assets/generated/fonts/Pretendard-ExtraBold-Latin.woff2'),
};

export const fontUrl = (name: string): string => Asset.fromModule(FILES[name]).uri;

/** Waits for the small Latin cuts. The browser fetches a whole font only when it meets other text. */
export function loadFonts(): Promise<unknown> {
  const faces = Object.keys(FILES).map(
    (name) => new FontFace(name, `url(${fontUrl(name)})`, { display: 'swap' }),
  );
  faces.forEach((face) => document.fonts.add(face));
  return Promise.all(faces.filter((face) => face.family.includes('Latin')).map((face) => face.load()));
}
