import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from './support/fixtures';
import { readPdf } from './support/readPdf';

const A4_SIZE = { pageWidth: 595, pageHeight: 842 };

test('prints HTML without running its scripts', async ({ request }) => {
  const html = '<p>Static text</p><script>document.write("Scripted text")</script>';

  const response = await request.post('/print', { data: { html, ...A4_SIZE } });

  expect((await readPdf(await response.body())).pageTexts).toEqual(['Static text']);
});

test('prints HTML without fetching its resources', async ({ request }) => {
  const requestedUrls = [];
  const imageServer = createServer((imageRequest, imageResponse) => {
    requestedUrls.push(imageRequest.url);
    imageResponse.end();
  }).listen(0, '127.0.0.1');
  await once(imageServer, 'listening');
  const html = `<img src="http://127.0.0.1:${(imageServer.address() as AddressInfo).port}/a.jpg">`;

  const response = await request.post('/print', { data: { html, ...A4_SIZE } });
  imageServer.close();

  expect(response.status()).toBe(200);
  expect(requestedUrls).toEqual([]);
});

test('returns 400 and names the field when pageWidth is missing', async ({ request }) => {
  const response = await request.post('/print', { data: { html: '', pageHeight: 842 } });

  expect(response.status()).toBe(400);
  expect(await response.text()).toContain('pageWidth');
});

test('returns 403 when the Host header is not loopback', async ({ request }) => {
  const response = await request.get('/', { headers: { Host: 'other.example' } });

  expect(response.status()).toBe(403);
});
