import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print');

const request = {
  html: '<p>Report</p>',
  pageWidth: 595,
  pageHeight: 842,
  margins: { top: 36, right: 40, bottom: 48, left: 40 },
};

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

describe('printer.printToFile', () => {
  it('prints at the requested page size and margins, with unscaled text', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 2 });

    expect(await printer.printToFile(request)).toBe('file:///a.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 40, bottom: 48, left: 40 },
      textZoom: 100,
    });
  });

  it('rejects when rendering fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(createCodedError('ERR_PDF_NOT_RENDERED'));

    await expect(printer.printToFile(request)).rejects.toThrow('ERR_PDF_NOT_RENDERED');
  });

  it.each([{}, undefined])('rejects when the library resolves with %p', async (result) => {
    jest.mocked(printToFileAsync).mockResolvedValue(result as never);

    await expect(printer.printToFile(request)).rejects.toThrow('resolved without a uri');
  });
});

describe('printer.showPrintPreview', () => {
  it('opens the system preview for the file', async () => {
    jest.mocked(printAsync).mockResolvedValue();

    await printer.showPrintPreview('file:///a.pdf');

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///a.pdf' });
  });

  it('resolves when the user dismisses the preview', async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.showPrintPreview('file:///a.pdf')).resolves.toBeUndefined();
  });

  it('rejects when the file cannot be read', async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_INVALID_URL'));

    await expect(printer.showPrintPreview('file:///a.pdf')).rejects.toThrow('ERR_INVALID_URL');
  });
});
