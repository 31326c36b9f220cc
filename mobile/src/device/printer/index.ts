import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPER_MARGIN } from '../../theme/paper';
import { passingFile } from '../files';
import type { Printer } from './port';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX'];

// iOS takes its margins from here, and Android from the document's own @page rule.
const margins = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

export const printer: Printer = {
  async exportPdf({ name, html }) {
    const paper = LETTER_COUNTRIES.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
    const page = `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"></head><body>${html}</body></html>`;
    const { uri } = await printToFileAsync({ html: page, margins, ...paper });
    // Its reader sees the file's name.
    const named = passingFile(`${name}.pdf`);
    await new File(uri).move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
  },
};
