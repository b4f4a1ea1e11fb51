import { getAllPhotos } from '../../domain/inspection/inspection';
import type { Verdict } from '../../domain/inspection/verdict';
import { formatCount } from '../../domain/text/numbers';
import { attachHeading, renderNote, renderSection } from '../html/blocks';
import type { Html } from '../html/html';
import { getNumberedDefects } from '../numberedDefects';
import { selectPhotos } from '../photoSelection';
import type { ReportContent } from '../reportContent';
import { renderCartons } from './cartons';
import { renderChecks } from './checks';
import { renderDefectDetails } from './defectDetails';
import { renderPhotoRows } from './photoRows';
import { renderSignOff } from './signOff';

/** Renders the sections that follow the cover. An unused section adds no block. */
export function renderEvidence(content: ReportContent, verdict: Verdict): Html[] {
  const { inspection, photoDataUris } = content;
  const { checks, cartonSample, generalPhotos, signOff } = inspection;
  const { defectPhotoLimit, checkPhotoLimit, isReduced } = selectPhotos(inspection);

  const reductionNote = renderNote(
    `This inspection has ${formatCount(getAllPhotos(inspection).length, 'photo')}. ` +
      `To keep the file small enough to send, at most ${formatCount(defectPhotoLimit, 'photo')} ` +
      'of each defect and check can be shown.',
  );
  const attachReductionNote = (blocks: Html[]): Html[] =>
    isReduced && blocks.length > 0 ? attachHeading(reductionNote, blocks) : blocks;

  const defects = getNumberedDefects(inspection.defects, verdict);
  const defectBlocks = renderDefectDetails(defects, defectPhotoLimit, photoDataUris);
  const checkBlocks = renderChecks(checks, checkPhotoLimit, photoDataUris);
  const generalGroup = { photos: generalPhotos, photoLimit: Infinity, labelPrefix: 'G' };
  return [
    ...renderSection('Defect details', attachReductionNote(defectBlocks)),
    ...renderSection('Checks', attachReductionNote(checkBlocks)),
    ...renderSection('Cartons', cartonSample ? renderCartons(cartonSample) : []),
    ...renderSection('General photos', renderPhotoRows(generalGroup, photoDataUris)),
    ...renderSection('Sign-off', signOff ? renderSignOff(signOff) : []),
  ];
}
