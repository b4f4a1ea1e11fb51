import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildInspection } from '../builders/inspectionBuilders';
import {
  createInspection,
  enterText,
  exportReport,
  getStoredInspections,
  MUGS_CARD,
  openMugs,
  saveForm,
} from '../support/inspectorSteps';
import { flushUpdates, renderApp } from '../support/renderApp';
import { getHtmlText } from '../support/reportText';
import { setTimeZone } from '../support/timeZone';

it('shows 2026-03-01 as 1 March in the list, the editor and the report in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles');
  const app = await renderApp({ inspections: [buildInspection({ inspectionDate: '2026-03-01' })] });
  expect(screen.getByText('1 Mar 2026')).toBeOnTheScreen();

  await app.press(MUGS_CARD);
  await app.press('Edit header');
  expect(screen.getByRole('button', { name: 'Inspection date, 1 Mar 2026' })).toBeOnTheScreen();
  await app.press('Cancel');

  expect(getHtmlText(await exportReport(app))).toContain('Inspection date 1 Mar 2026');
});

it('defaults the date to 2026-03-01 at 07:30 on 1 March in Shanghai', async () => {
  setTimeZone('Asia/Shanghai');
  const services = createFakeServices();
  services.device.now = new Date('2026-03-01T07:30:00+08:00');
  const app = await renderApp({ services });

  await createInspection(app, { Title: 'Stoneware mugs' });

  expect(getStoredInspections(app)).toMatchObject([{ inspectionDate: '2026-03-01' }]);
});

it('refuses the lot size 1.200 inline and saves nothing', async () => {
  const app = await renderApp();
  await app.press('New inspection');
  await enterText('Title', 'Stoneware mugs');
  await enterText('Lot size', '1.200');

  await saveForm(app);

  expect(screen.getByText(/decimal point/)).toBeOnTheScreen();
  expect(getStoredInspections(app)).toEqual([]);
});

it('keeps Chinese, French and Vietnamese text through a restart and into the report', async () => {
  const app = await renderApp();
  await createInspection(app, { Title: 'Stoneware mugs', Supplier: 'Société 宁波 Đồng Nai' });
  await app.press('Add defect');
  await enterText('Description', '外壳划痕 3 处');
  await saveForm(app);

  await app.relaunch();
  expect(screen.getByText('Société 宁波 Đồng Nai')).toBeOnTheScreen();
  await app.press(MUGS_CARD);
  expect(screen.getByText('外壳划痕 3 处')).toBeOnTheScreen();

  const reportText = getHtmlText(await exportReport(app));
  expect(reportText).toContain('Société 宁波 Đồng Nai');
  expect(reportText).toContain('外壳划痕 3 处');
});

it('saves, finds and prints a title with markup characters literally', async () => {
  const app = await renderApp({ inspections: [buildInspection()] });
  await createInspection(app, { Title: `Men's <XL> & "Tall"` });
  await app.relaunch();

  await enterText(/^Search/, '<xl> & "tall');
  expect(screen.queryByRole('button', { name: MUGS_CARD })).toBeNull();
  await app.press(/^Men's <XL> & "Tall"/);

  expect(await exportReport(app)).toContain('Men&#39;s &lt;XL&gt; &amp; &quot;Tall&quot;');
});

it('shares a title with a slash and brackets under a safe file name', async () => {
  const app = await openMugs({ title: 'Stoneware mugs PO 12/2026 [rev A]', status: 'completed' });

  const html = await exportReport(app);
  await app.press('Share');
  await flushUpdates();

  expect(getHtmlText(html)).toContain('PO 12/2026 [rev A]');
  expect(app.device.sharedFiles).toMatchObject([
    { fileName: '2027-01-11 Stoneware mugs PO 12 2026 rev A r1.pdf' },
  ]);
});
