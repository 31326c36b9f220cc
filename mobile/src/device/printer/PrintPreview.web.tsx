import { useEffect, type ReactNode } from 'react';
import type { PreviewProps } from './port';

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
export function PrintPreview({ shown, whole }: PreviewProps): ReactNode {
  useEffect(() => {
    const copy = document.body.appendChild(Object.assign(document.createElement('div'), { id: 'on-paper' }));
    const fill = (): void => void (copy.innerHTML = PAPER_ONLY + whole());
    addEventListener('beforeprint', fill, { once: true });
    return () => {
      removeEventListener('beforeprint', fill);
      copy.remove();
    };
  }, [whole]);
  return <div dangerouslySetInnerHTML={{ __html: shown }} />;
}
