import {
  buildChecks,
  buildDefect,
  buildDefects,
  buildPhoto,
  buildPhotos,
} from '../../../tests/builders/inspectionBuilders';
import { renderReportMarkup, renderReportText } from '../../../tests/support/reportText';

describe('the evidence', () => {
  it('has no section when none is used', () => {
    expect(renderReportText({ defects: [buildDefect()] })).toMatch(/Total 0 1 0$/);
  });

  it('says that a defect has no evidence when another has some', () => {
    const defects = [buildDefect({ notes: 'Carton 17' }), buildDefect({ description: 'Crack' })];

    expect(renderReportText({ defects })).toContain(
      '1. Chip on rim Major 1 unit Carton 17 2. Crack Major 1 unit No notes or photos.',
    );
  });
});

describe('photos', () => {
  it('prints 4 photos and notes 2 more when a defect has 6', () => {
    const markup = renderReportMarkup({ defects: [buildDefect({ photos: buildPhotos(6) })] });

    expect(markup.match(/<img /g)).toHaveLength(4);
    expect(markup).toContain('2 more photos not shown');
  });

  it('says that fewer are printed when there are more than 400', () => {
    const defects = buildDefects(101, 4);

    expect(renderReportText({ defects })).toContain(
      'This inspection has 404 photos. To keep the file small enough to send, at most 3 photos',
    );
  });

  it('captions a gallery photo as imported, with its UTC offset', () => {
    const generalPhotos = [buildPhoto({ source: 'gallery', caption: 'Stack' })];

    expect(renderReportText({ generalPhotos })).toMatch(
      /Stack G1 · imported 1[01] Jan 2027 \d\d:\d\d UTC[+-]\d\d:\d\d/,
    );
  });

  it('prints a placeholder when a photo has no data URI', () => {
    const defects = [buildDefect({ photos: buildPhotos(1) })];

    expect(renderReportText({ defects }, { photoDataUris: new Map() })).toContain('Photo missing');
  });

  it.each([
    [1500, 2000, 'left:21.88%;top:0.00%;width:56.25%;height:100.00%', 'L750.0 500.0'],
    [2000, 1000, 'left:0.00%;top:16.67%;width:100.00%;height:66.67%', 'L1000.0 250.0'],
  ])('gives a %i x %i photo and its arrow the same uncropped box', (width, height, box, tip) => {
    const arrow = { kind: 'arrow', start: { x: 0, y: 0 }, end: { x: 0.5, y: 0.25 } } as const;
    const photos = [buildPhoto({ width, height, annotations: [arrow] })];

    const markup = renderReportMarkup({ defects: [buildDefect({ photos })] }).replace(/\s+/g, ' ');

    expect(markup).toContain(`<img style="${box}"`);
    expect(markup).toContain(`style="${box}" viewBox="0 0 ${width} ${height}"`);
    expect(markup).toContain(tip);
  });
});

describe('checks', () => {
  it('lists the unchecked ones when another is set', () => {
    const checks = buildChecks({ packing: { result: 'fail', note: 'Crushed' } });

    expect(renderReportText({ checks })).toContain(
      'C4. Labels and barcodes Not checked C5. Packing ✕ Fail Crushed',
    );
  });

  it('prints a quantity of zero and omits an empty one', () => {
    const checks = buildChecks({
      quantity: { quantities: { ordered: 3200, made: null, packed: 0 } },
    });

    expect(renderReportText({ checks })).toContain('Quantity 3,200 ordered · 0 packed');
  });

  it('flags only the readings outside tolerance', () => {
    const band = { nominal: '350', lowerTolerance: '5', upperTolerance: '5', unit: 'ml' };
    const measurement = { ...band, readings: ['355', '355.1'] };

    expect(renderReportText({ checks: buildChecks({ labels: { measurement } }) })).toContain(
      'Specification: 350 ± 5 ml. 2 readings, 1 outside tolerance (✕). 355 ✕ 355.1',
    );
  });
});

describe('cartons', () => {
  const buildCartonSample = (openedCount: number) => ({
    cartonCount: 9,
    cartons: [2, 5, 7].map((number, index) => ({
      number,
      isOpened: index < openedCount,
      replacedNumber: number === 5 ? 4 : null,
    })),
  });

  it.each([
    [0, '3 of 9 cartons selected.'],
    [2, '3 of 9 cartons selected, 2 opened.'],
    [3, '3 of 9 cartons opened.'],
  ])('reports %i opened cartons on the cover', (openedCount, expectedText) => {
    expect(renderReportText({ cartonSample: buildCartonSample(openedCount) })).toContain(
      `code letter J. ${expectedText}`,
    );
  });

  it('lists the numbers and discloses a replacement', () => {
    expect(renderReportText({ cartonSample: buildCartonSample(2) })).toContain(
      'except these chosen by hand: 5 instead of 4. ✓ 2 ✓ 5 7',
    );
  });
});

describe('the sign-off', () => {
  const signOff = {
    inspector: { name: 'A', signature: [[{ x: 0.5, y: 0.5 }]] },
    factory: { name: 'B', signature: [] },
    factoryComment: 'We will repack.',
    signedAt: '2027-01-11T08:00:00.000Z',
  };

  it('prints the comment, the names and who did not sign', () => {
    expect(renderReportText({ signOff })).toContain(
      'Factory comment We will repack. A Inspector Not signed B Factory representative',
    );
  });

  it('draws a signature', () => {
    expect(renderReportMarkup({ signOff })).toContain('<path d="M300.0 150.0 l0.1 0" />');
  });
});
