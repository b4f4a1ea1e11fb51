import {
  buildChecks,
  buildDefect,
  buildDefects,
  buildInspection,
  buildPhoto,
} from '../../tests/builders/inspectionBuilders';
import { buildReportContent, buildReportExport } from '../../tests/builders/reportBuilders';
import { getHtmlText, renderReportMarkup } from '../../tests/support/reportText';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { renderCoverHtml, renderReportHtml } from './reportHtml';

describe('renderReportHtml', () => {
  it('prints markup as text in every field that a user can type', () => {
    const text = '<u>';
    const signer = { name: text, signature: [] };
    const band = { nominal: '1', lowerTolerance: '0', upperTolerance: '0', readings: [] };
    const check = { name: text, note: text, measurement: { ...band, unit: text } };

    const markup = renderReportMarkup(
      {
        title: text,
        supplier: text,
        reference: text,
        buyer: text,
        factoryLocation: text,
        remarks: text,
        defects: [buildDefect({ description: text, notes: text })],
        checks: buildChecks({ packing: { ...check, result: 'fail' } }),
        generalPhotos: [buildPhoto({ caption: text })],
        signOff: {
          inspector: signer,
          factory: signer,
          factoryComment: text,
          signedAt: '2027-01-11',
        },
      },
      { settings: { ...DEFAULT_SETTINGS, inspectorName: text, company: text, contact: text } },
    );

    expect(markup).not.toContain('<u>');
    expect(markup.match(/&lt;u&gt;/g)).toHaveLength(20);
  });

  it('allows only inline styles and data images', () => {
    expect(renderReportMarkup({})).toContain(
      `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`,
    );
  });

  it('divides the report into parts that hold the same text when it exceeds maxPartLength', () => {
    const defects = buildDefects(20, 3);
    const content = buildReportContent(buildInspection({ defects }));

    const parts = renderReportHtml(content, 10_000);

    expect(parts.length).toBeGreaterThan(2);
    expect([parts.map(getHtmlText).join(' ')]).toEqual(renderReportHtml(content).map(getHtmlText));
  });
});

describe('renderCoverHtml', () => {
  it('ends with the footer of page 1 and holds no evidence', () => {
    const inspection = buildInspection({ defects: [buildDefect({ notes: 'Carton 17' })] });

    const markup = renderCoverHtml(buildReportContent(inspection), buildReportExport());

    expect(getHtmlText(markup)).toMatch(/Total 0 1 0 LM-\S+ \| revision 1 \| .* Page 1 of 2$/);
  });
});
