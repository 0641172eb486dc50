import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { exportFile } from '@/infrastructure/files/exportCache';

import { PAGE } from '../domain/page';

// The print view can read no file of the app's. Both systems' own fonts cover all five languages.
export const PRINT_FONT_CSS = 'h1, h2, b, strong, td + td { font-weight: bold !important; }';

export async function printReport(html: string, name: string): Promise<void> {
  const { width, height, margin } = PAGE;
  // Android takes its margins from the page's CSS, and iOS from this option.
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const file = exportFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
