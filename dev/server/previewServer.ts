import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type RequestHandler } from 'express';
import * as v from 'valibot';

import { PROJECT_DIRECTORY } from './paths';
import { createPdfPrinter, type PdfPrinter } from './pdfPrinter';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_HOSTNAMES = [LOOPBACK_ADDRESS, 'localhost'];

const pageLengthSchema = v.pipe(v.number(), v.minValue(72), v.maxValue(14_400));
const printRequestSchema = v.object({
  html: v.string(),
  pageWidth: pageLengthSchema,
  pageHeight: pageLengthSchema,
});

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  bundleUrl: string;
  /** Serves `bundleUrl` and the bundle's assets. */
  bundleHandler: RequestHandler;
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Stops another site from reaching the server through DNS rebinding. */
const requireLoopbackHost: RequestHandler = (request, response, next) => {
  if (LOOPBACK_HOSTNAMES.includes(request.hostname)) return next();
  const message = `Host must be ${LOOPBACK_HOSTNAMES.join(' or ')}`;
  response.status(403).type('text').send(message);
};

function createPrintHandler(printer: PdfPrinter): RequestHandler {
  return async (request, response) => {
    const result = v.safeParse(printRequestSchema, request.body);
    if (result.success) response.type('pdf').send(await printer.printHtml(result.output));
    else response.status(400).type('text').send(v.summarize(result.issues));
  };
}

export async function startPreviewServer({
  port,
  bundleUrl,
  bundleHandler,
}: PreviewServerOptions): Promise<PreviewServer> {
  const pageTemplate = await readFile(path.join(DEV_DIRECTORY, 'index.html'), 'utf8');
  const printer = createPdfPrinter();
  const app = express();
  app.use(requireLoopbackHost);
  app.get('/', (_, response) => response.send(pageTemplate.replace('%BUNDLE_URL%', bundleUrl)));
  app.get('/preview.css', (_, response) =>
    response.sendFile('preview.css', { root: DEV_DIRECTORY }),
  );
  app.use('/photos', express.static(path.join(DEV_DIRECTORY, 'photos')));
  app.post('/print', express.json({ limit: '400mb' }), createPrintHandler(printer));
  app.use(bundleHandler);

  const httpServer = app.listen(port, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await printer.close();
    },
  };
}
