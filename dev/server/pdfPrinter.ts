import type { Browser } from 'playwright-core';

import type { PrintRequest } from '../../src/services/types';
import { launchChromium } from './chromium';

const POINTS_PER_INCH = 72;
const LOAD_TIMEOUT_MS = 120_000;

export interface PdfPrinter {
  /** Margins come from the HTML's `@page` rule, as on Android. */
  printHtml(request: Omit<PrintRequest, 'margins'>): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Prints with JavaScript and the network off. Chromium starts on first use. */
export function createPdfPrinter(): PdfPrinter {
  let browserPromise: Promise<Browser> | undefined;

  function getBrowser(): Promise<Browser> {
    browserPromise ??= launchChromium().catch((error: unknown) => {
      browserPromise = undefined;
      throw error;
    });
    return browserPromise;
  }

  return {
    async printHtml({ html, pageWidth, pageHeight }) {
      const browser = await getBrowser();
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.route('**/*', (route) => route.abort());
        await page.setContent(html, { timeout: LOAD_TIMEOUT_MS });
        const pdf = await page.pdf({
          width: `${pageWidth / POINTS_PER_INCH}in`,
          height: `${pageHeight / POINTS_PER_INCH}in`,
        });
        return new Uint8Array(pdf);
      } finally {
        await page.close();
      }
    },
    async close() {
      const browser = await browserPromise;
      browserPromise = undefined;
      await browser?.close();
    },
  };
}
