import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { chooseFile, eraseSavedFiles, saveFile } from '../src/device/files';
import { printer } from '../src/device/printer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

function inCache(name: string): any {
  const file = new File(Paths.cache, name);
  file.write('Private');
  return { name, uri: file.uri };
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => inCache('1.pdf'));
  jest.mocked(getDocumentAsync).mockImplementation(async () => ({ canceled: false, assets: [inCache('work.ics')] }));
});

const exportReport = () => printer.exportPdf({ name: 'Medication report', html: '<p>Doses</p>' });

it('makes an A4 PDF with a readable name, and hands it to the share sheet', async () => {
  await exportReport();
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      html: expect.stringMatching(/^<!DOCTYPE html>.*<p>Doses<\/p>/),
    }),
  );
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(decodeURI(uri)).toMatch(/\/Medication report\.pdf$/);
  expect([new File(uri).exists, options?.mimeType]).toEqual([true, 'application/pdf']);
});

it('reads a chosen file', async () => {
  const { name, size, bytes } = (await chooseFile())!;
  expect([name, size, (await bytes()).byteLength]).toEqual(['work.ics', 7, 7]);
});

it.each([
  ['a medication report', exportReport],
  ['a chosen calendar', chooseFile],
  ['someone’s data', () => saveFile({ name: 'data.json', mimeType: 'application/json', text: '{}' })],
])('erases the phone’s copy of %s', async (_what, use: () => Promise<unknown>) => {
  await use();
  expect(Paths.cache.list()).not.toEqual([]);
  eraseSavedFiles();
  expect(Paths.cache.list()).toEqual([]);
});
