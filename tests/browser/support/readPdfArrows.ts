import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const ARROW_COLOR = '#f5222d';
const IDENTITY = [1, 0, 0, 1, 0, 0];

function transformPoint([a, b, c, d, e, f]: number[], x: number, y: number) {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Returns each arrow's tip as fractions of the image that was painted just before it. */
export async function readPdfArrowTips(bytes: Uint8Array) {
  const { OPS, Util } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const tips = [];

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { fnArray, argsArray } = await (await pdf.getPage(pageNumber)).getOperatorList();
    const savedStates = [];
    let state = { matrix: IDENTITY, strokeColor: '' };
    let imageMatrix = IDENTITY;

    fnArray.forEach((operator, index) => {
      const operands = argsArray[index];
      if (operator === OPS.save) savedStates.push(state);
      if (operator === OPS.restore) state = savedStates.pop();
      if (operator === OPS.transform)
        state = { ...state, matrix: Util.transform(state.matrix, operands) };
      if (operator === OPS.setStrokeRGBColor) state = { ...state, strokeColor: operands[0] };
      if (operator === OPS.paintImageXObject) imageMatrix = state.matrix;
      if (
        operator === OPS.constructPath &&
        operands[0] === OPS.stroke &&
        state.strokeColor === ARROW_COLOR
      ) {
        // The path starts with moveTo(tail) and lineTo(tip), each an opcode and two coordinates.
        const [tipX, tipY] = operands[1][0].slice(4, 6);
        const toImage = Util.transform(Util.inverseTransform(imageMatrix), state.matrix);
        const { x, y } = transformPoint(toImage, tipX, tipY);
        // An image fills the unit square, whose origin is its bottom left corner.
        tips.push({ x, y: 1 - y });
      }
    });
  }
  return tips;
}
