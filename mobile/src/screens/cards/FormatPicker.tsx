import { CODE_FORMATS, FORMAT_NAMES, type CodeFormat } from '@porchlight/domain/cards/formats';
import { useState, type ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { ChoiceRow, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { FieldBinding } from '../../state/useForm';

const CLUES: Record<CodeFormat, string> = {
  ean13: '13 digits, like the barcodes on groceries',
  ean8: '8 digits',
  upc_a: '12 digits, usual in North America',
  upc_e: '8 digits, starting with 0 or 1',
  code128: 'Any digits or letters. Most tills read it',
  code39: 'Capitals and digits, often between stars',
  code93: 'Capitals and digits, tightly packed',
  itf14: 'An even number of digits',
  codabar: 'Digits, usual on library cards',
  qr: 'A square, with boxes in three corners',
  aztec: 'A square, with a target in the middle',
  datamatrix: 'A square, with two solid edges',
  pdf417: 'A wide block of stacked rows',
};

export function FormatPicker({ value, onChange }: FieldBinding<CodeFormat>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row icon="barcode-outline" title="Format" value={FORMAT_NAMES[value]} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Format" onClose={() => setOpen(false)}>
          <Rows>
            {CODE_FORMATS.map((format) => (
              <ChoiceRow
                key={format}
                title={FORMAT_NAMES[format]}
                detail={CLUES[format]}
                isChosen={format === value}
                onPress={() => {
                  onChange(format);
                  setOpen(false);
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
