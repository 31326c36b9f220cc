import type { ReactNode } from 'react';
import { ColourPicker } from '../../components/ColourPicker';
import type { FieldBinding } from '../../state/useForm';
import { useLook } from '../../theme/look';
import { paperOf, PAPERS } from '../../theme/papers';

export function PaperPicker(field: FieldBinding<string>): ReactNode {
  const look = useLook();
  return <ColourPicker colours={PAPERS} pastelOf={(colour) => paperOf({ colour }, look)} {...field} />;
}
