import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../types';

/** iOS rejects with this code when the user closes the preview without printing. */
function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async printToFile({ html, pageWidth, pageHeight, margins }) {
    const result = await printToFileAsync({
      html,
      width: pageWidth,
      height: pageHeight,
      margins,
      // Android otherwise scales the page's text by the system font size.
      textZoom: 100,
    });
    // iOS resolves without a uri, instead of rejecting, when the renderer returns no data.
    if (!result?.uri) throw new Error('printToFileAsync resolved without a uri');
    return result.uri;
  },

  async showPrintPreview(pdfUri) {
    try {
      await printAsync({ uri: pdfUri });
    } catch (error) {
      if (!isDismissal(error)) throw error;
    }
  },
};
