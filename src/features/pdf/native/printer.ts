import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { exportFile } from '@/infrastructure/files/exportCache';

import { PAGE } from '../presentation/page';

// The print view can read no file of the app's. Both systems' own fonts cover all five languages.
const FONT_CSS = 'h1, h2, b, strong, td + td { font-weight: bold !important; }';
// A WebKit that reads `@page` margins would add them to the `margins` option, and it enlarges small text.
const IOS_CSS = '@page { margin: 0 !important; } html { -webkit-text-size-adjust: 100%; }';

export const PRINTER_CSS = Platform.OS === 'ios' ? FONT_CSS + IOS_CSS : FONT_CSS;

export async function printReport(html: string, name: string): Promise<void> {
  const { width, height, margin } = PAGE;
  // Android takes its margins from the page's CSS, and iOS from this option.
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's WebView would otherwise follow the system's text size.
    textZoom: 100,
  });
  const file = exportFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
