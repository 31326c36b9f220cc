import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

type LazyPart<Props> = ComponentType<Props> & { preload(): Promise<unknown> };

/**
 * A component whose heavy library is kept out of the first download. List it in its section's `preloads`, so that it
 * is there offline. React's own `lazy` isn't used, as Suspense holds its fallback on screen for 300 ms.
 */
export function lazyPart<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyPart<Props> {
  let loaded: { Part: ComponentType<Props> } | undefined;
  const preload = async (): Promise<typeof loaded> => (loaded ??= { Part: await load() });
  function Lazy(props: Props): ReactNode {
    const [ready, setReady] = useState(loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!ready) preload().then(setReady, showBoundary);
    }, [ready, showBoundary]);
    return ready && <ready.Part {...props} />;
  }
  return Object.assign(Lazy, { preload });
}
