import type { Printer } from './port';
import { PrintPreview } from './PrintPreview.web';

export const printer: Printer = {
  Preview: PrintPreview,
  async exportPdf({ name }) {
    // The browser names the file after the page.
    const { title } = document;
    addEventListener('afterprint', () => (document.title = title), { once: true });
    document.title = name;
    print();
  },
};
