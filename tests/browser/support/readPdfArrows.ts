import {
  decodePDFRawStream,
  PDFArray,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { getResolvedPDFJS } from 'unpdf';

const ARROW_COLOR = '245,34,45';
const IDENTITY = [1, 0, 0, 1, 0, 0];

/** PDF.js cannot list a page's operators on Node 20, so the content streams are tokenized here. */
function readOperations(page: PDFPage) {
  const contents = page.node.lookup(PDFName.of('Contents'), PDFArray).asArray();
  const text = contents
    .map((reference) => decodePDFRawStream(page.doc.context.lookup(reference, PDFRawStream)))
    .map((stream) => Buffer.from(stream.decode()).toString('latin1'))
    .join('\n');
  const operations = text.matchAll(/(?<=^|\s)((?:[-.\d]+\s+)*)(q|Q|cm|RG|Do|l|S|n|f)(?=\s)/g);
  return [...operations].map(([, operands, operator]) => ({
    operator,
    operands: operands.trim().split(/\s+/).map(Number),
  }));
}

/** Returns each arrow's tip as fractions of the image that was painted just before it. */
export async function readPdfArrowTips(bytes: Uint8Array) {
  const { Util } = await getResolvedPDFJS();
  const pdf = await PDFDocument.load(bytes);

  return pdf.getPages().flatMap((page) => {
    const tips = [];
    const savedStates = [];
    let state = { matrix: IDENTITY, strokeColor: '' };
    let imageMatrix = IDENTITY;
    let firstLineEnd: number[] | null = null;

    for (const { operator, operands } of readOperations(page)) {
      if (operator === 'q') savedStates.push(state);
      if (operator === 'Q') state = savedStates.pop();
      if (operator === 'cm') state = { ...state, matrix: Util.transform(state.matrix, operands) };
      if (operator === 'RG')
        state = { ...state, strokeColor: operands.map((value) => Math.round(value * 255)).join() };
      if (operator === 'Do') imageMatrix = state.matrix;
      if (operator === 'l') firstLineEnd ??= operands;
      if (operator === 'S' && state.strokeColor === ARROW_COLOR) {
        const toImage = Util.transform(Util.inverseTransform(imageMatrix), state.matrix);
        const [x, y] = Util.transform(toImage, [1, 0, 0, 1, ...firstLineEnd!]).slice(4);
        // An image fills the unit square, whose origin is its bottom left corner.
        tips.push({ x, y: 1 - y });
      }
      if (['S', 'n', 'f'].includes(operator)) firstLineEnd = null;
    }
    return tips;
  });
}
