/** A phone's camera decodes barcodes by itself. */
export async function loadDecoder(): Promise<void> {}
