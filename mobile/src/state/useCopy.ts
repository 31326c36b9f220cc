import { toast, toastProblem } from '../components/toast';
import { useDevice } from './contexts';

/** Copies text, and says so or says why not. */
export function useCopy(): (text: string, whenDone?: string) => Promise<void> {
  const { copy } = useDevice();
  return (text, whenDone = 'Copied') => copy(text).then(() => toast(whenDone), toastProblem);
}
