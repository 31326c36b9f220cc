import type { ComponentType } from 'react';

export interface Printable {
  /** The name of its file, without `.pdf`. */
  name: string;
  /** The HTML of its body, with its own styles. People's text in it must already be escaped. */
  html: string;
}

export interface PreviewProps {
  /** The HTML for the screen, which may be only the start of a long document. */
  shown: string;
  /** The HTML for paper. */
  whole(): string;
}

export interface Printer {
  /** Makes a PDF: for the share sheet on a phone, and through the print dialog in a browser. */
  exportPdf(printable: Printable): Promise<void>;
  /** Only a browser has this. It prints the document that is on show, so this must be rendered when `exportPdf` is called. */
  Preview?: ComponentType<PreviewProps>;
}
