import { useEffect, type ReactNode } from 'react';
import type { Printable } from './port';

// The app fills the window and scrolls inside itself, which on paper would be one clipped page.
const PAPER_ONLY = `<style>
  #on-paper { display: none; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    html { color-scheme: light !important; }
    body > :not(#on-paper) { display: none !important; }
    #on-paper { display: block; }
  }
</style>`;

/** Shows a document. For as long as it does, printing the page, by our button or the browser's, prints that alone. */
export function PrintPreview({ html }: Printable): ReactNode {
  useEffect(() => {
    const copy = document.body.appendChild(Object.assign(document.createElement('div'), { id: 'on-paper' }));
    const fill = (): void => void (copy.innerHTML = PAPER_ONLY + html);
    addEventListener('beforeprint', fill, { once: true });
    return () => {
      removeEventListener('beforeprint', fill);
      copy.remove();
    };
  }, [html]);
  return <div dangerouslySetInnerHTML={{ __html: html }} />;
}
