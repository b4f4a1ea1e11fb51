import {
  buildChecks,
  buildDefect,
  buildDefects,
  buildPhotos,
} from '../../../tests/builders/inspectionBuilders';
import { renderReportMarkup, renderReportText } from '../../../tests/support/reportText';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { createBlankSignOffValues } from '../../domain/signOff/signOffForm';

describe('the identification', () => {
  it('names the replaced revision and its verdict', () => {
    const revision = { revision: 2, replaces: { revision: 1, verdict: 'reject' } } as const;

    expect(renderReportText({}, { revision })).toContain(
      'Revision 2, replaces revision 1 (Reject)',
    );
  });

  it('omits empty fields', () => {
    expect(renderReportText({ supplier: '', reference: '' })).toContain(
      'Stoneware mugs Inspection date 11 Jan 2027 AQL verdict',
    );
  });

  it('prints the inspector, company and contact from the settings', () => {
    const settings = { ...DEFAULT_SETTINGS, inspectorName: 'A', company: 'B', contact: 'C' };

    expect(renderReportText({}, { settings })).toContain('Inspected by A, B Contact C');
  });

  it('prints the inspector who signed, not the one in the settings', () => {
    const settings = { ...DEFAULT_SETTINGS, inspectorName: 'Trainee' };
    const signOff = {
      ...createBlankSignOffValues('Lead inspector'),
      signedAt: '2027-01-11T02:00:00.000Z',
    };

    expect(renderReportText({ status: 'completed', signOff }, { settings })).toContain(
      'Inspected by Lead inspector',
    );
  });

  it('scales the logo from the settings without distortion', () => {
    const logo = { dataUri: 'data:image/png;base64,AA==', width: 400, height: 200 };

    expect(renderReportMarkup({}, { settings: { ...DEFAULT_SETTINGS, logo } })).toContain(
      '<img width="80" height="40" alt="" src="data:image/png;base64,AA==" />',
    );
  });

  it('names the earlier report of a re-inspection', () => {
    const earlierInspection = {
      inspectionId: '',
      reportNumber: 'LM-270104-11AA',
      inspectionDate: '2027-01-04',
      outcome: 'hold' as const,
      defects: [],
      failedCheckNames: [],
    };

    expect(renderReportText({ earlierInspection })).toContain(
      'Re-inspection of LM-270104-11AA, 4 Jan 2027 (Hold for buyer)',
    );
  });
});

describe('the verdict', () => {
  it('is printed with its reason when the inspection is completed', () => {
    expect(
      renderReportText({ status: 'completed', defects: [buildDefect({ quantity: 6 })] }),
    ).toContain('REJECT 6 major found; the limit is 5.');
  });

  it('is pending on a draft, which says so when a class has reached Re', () => {
    expect(renderReportText({ defects: [buildDefect({ quantity: 6 })] })).toContain(
      'DRAFT – verdict pending Reject number already reached: 6 major found; the limit is 5.',
    );
  });

  it('carries a warning when a critical defect is not counted', () => {
    const defects = [buildDefect({ severity: 'critical' })];

    expect(renderReportText({ status: 'completed', aqlCritical: 'none', defects })).toContain(
      'within their limits. 1 critical defect was found but not counted',
    );
  });

  it('says that the next lot returns to normal when a count is in the gap', () => {
    const defects = [buildDefect({ quantity: 3 })];

    expect(renderReportText({ status: 'completed', inspectionType: 'reduced', defects })).toContain(
      'the next lot returns to normal inspection',
    );
  });
});

describe('the summary of checks', () => {
  const checks = buildChecks({ packing: { result: 'fail' }, labels: { result: 'pass' } });

  it('is absent when no check is set', () => {
    expect(renderReportText({})).not.toContain('Other checks');
  });

  it('holds an accepted lot when a check failed', () => {
    expect(renderReportText({ status: 'completed', checks })).toContain(
      'Other checks Hold for buyer Packing failed. 1 passed, 4 not checked.',
    );
  });

  it('names the failure without a hold when the lot is rejected', () => {
    const defects = [buildDefect({ severity: 'critical' })];

    expect(renderReportText({ status: 'completed', checks, defects })).toContain(
      'Other checks 1 failed Packing failed.',
    );
  });

  it('counts every result when none failed', () => {
    const unfailedChecks = buildChecks({
      packing: { result: 'pass' },
      labels: { result: 'notApplicable' },
    });

    expect(renderReportText({ checks: unfailedChecks })).toContain(
      'None failed 1 passed, 0 failed, 4 not checked, 1 not applicable.',
    );
  });
});

describe('the plan', () => {
  it('lists n, Ac, Re, the count and the result of a class', () => {
    expect(renderReportText({ defects: [buildDefect({ quantity: 6 })] })).toContain(
      'Major 2.5 80 5 6 6 ✕ Over limit',
    );
  });

  it('names the inspection type, lot, level and code letter', () => {
    expect(renderReportText({ inspectionType: 'tightened', level: 'S4' })).toContain(
      'tightened inspection. Lot 1,000, level S-4, code letter F.',
    );
  });

  it('explains an arrow', () => {
    expect(renderReportText({ lotSize: 60 })).toContain('arrow leads from E to plan F.');
  });

  it('says how many units to pull when the sample sizes differ', () => {
    expect(renderReportText({ lotSize: 60 })).toContain(
      'Pull 20 units. Count minor defects on the first 13.',
    );
  });

  it('notes 100% inspection', () => {
    expect(renderReportText({ lotSize: 5, aqlMajor: '0.10' })).toContain(
      '100% inspection of all 5 units',
    );
  });
});

describe('the defect table', () => {
  it('orders defects by severity, then count', () => {
    const defects = [
      buildDefect({ description: 'Spot', severity: 'minor', quantity: 4 }),
      buildDefect({ description: 'Dent', severity: null }),
      buildDefect({ description: 'Chip', quantity: 2 }),
      buildDefect({ description: 'Crack', quantity: 4 }),
    ];

    expect(renderReportText({ defects })).toContain(
      '1. Crack 4 5.0% 2. Chip 2 2.5% 3. Spot 4 5.0% 4. Dent 1 unclassified Not counted Total 0 6 4',
    );
  });

  it("computes the share from the class's own sample size", () => {
    const defects = [buildDefect({ severity: 'minor' })];

    expect(renderReportText({ lotSize: 60, defects })).toContain('1. Chip on rim 1 7.7%');
  });

  it('gives defects per hundred units when the AQL is above 10', () => {
    const defects = [buildDefect({ severity: 'minor', quantity: 40 })];

    expect(renderReportText({ aqlMinor: '65', defects })).toContain('40 200 per 100');
  });

  it('marks a defect as not counted when its class is not inspected', () => {
    expect(renderReportText({ aqlMajor: 'none', defects: [buildDefect()] })).toContain(
      '1. Chip on rim 1 Not counted',
    );
  });

  it('names the severity in each row when it may continue on another page', () => {
    const defects = buildDefects(30);

    expect(renderReportText({ defects })).toContain('30. Chip on rim 1 major 1.3%');
  });
});

describe('the order of sections', () => {
  const remarks = 'Three cartons are crushed.';

  it('ends with the remarks when everything fits on page 1', () => {
    expect(renderReportText({ remarks, defects: [buildDefect()] })).toMatch(
      /Defects found.*Remarks/,
    );
  });

  it('has the remarks before a long defect table', () => {
    const defects = buildDefects(30);

    expect(renderReportText({ remarks, defects })).toMatch(/Remarks.*Defects found/);
  });

  it('keeps a short identification first when the remarks run past page 1', () => {
    expect(renderReportText({ remarks: 'Line\n'.repeat(100) })).toMatch(
      /Supplier.*AQL verdict.*Remarks/,
    );
  });

  it('has the verdict and remarks before a long identification', () => {
    const text = '宁'.repeat(200);
    const header = {
      title: text,
      supplier: text,
      buyer: text,
      reference: text,
      factoryLocation: text,
    };

    expect(renderReportText({ ...header, remarks, generalPhotos: buildPhotos(1) })).toMatch(
      /AQL verdict.*Remarks.*Identification/,
    );
  });
});
