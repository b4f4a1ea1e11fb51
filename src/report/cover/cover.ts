import type { Verdict } from '../../domain/inspection/verdict';
import { renderParagraphs, renderSection } from '../html/blocks';
import type { Html } from '../html/html';
import { getNumberedDefects } from '../numberedDefects';
import type { ReportContent } from '../reportContent';
import type { CoverLayout } from './coverLayout';
import { renderDefectTable } from './defectTable';
import {
  getIdentificationFields,
  renderField,
  renderIdentification,
  renderTitle,
} from './identification';
import { renderMasthead } from './masthead';
import { renderPlanTable } from './planTable';
import { renderVerdictPanels } from './verdictPanels';

export function renderCover(content: ReportContent, verdict: Verdict, layout: CoverLayout): Html[] {
  const { inspection } = content;
  const masthead = renderMasthead(content);
  const result = [
    renderVerdictPanels(inspection, verdict),
    ...renderPlanTable(inspection, verdict),
  ];
  const remarks = renderSection('Remarks', renderParagraphs(inspection.remarks, 'inset'));
  const defects = getNumberedDefects(inspection.defects, verdict);
  const defectTable = renderDefectTable(defects, verdict, layout !== 'singlePage');

  switch (layout) {
    case 'singlePage':
      return [masthead, renderIdentification(content), ...result, ...defectTable, ...remarks];
    case 'longDefectTable':
      return [masthead, renderIdentification(content), ...result, ...remarks, ...defectTable];
    case 'longText': {
      const title = renderTitle(inspection.title);
      const fields = getIdentificationFields(content).map(renderField);
      const identification = renderSection('Identification', fields);
      return [masthead, title, ...result, ...remarks, ...identification, ...defectTable];
    }
  }
}
