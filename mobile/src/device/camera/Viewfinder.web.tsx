import { CameraView, type CameraViewProps } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/**
 * In a browser, expo-camera never turns off a camera that was still starting when its view went. So the view has a
 * root of its own, which outlasts the page until the camera is on or has failed. It keeps the props that it began with.
 */
export function Viewfinder(props: CameraViewProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const view = useEffectEvent((onSettled: () => void) => (
    <CameraView
      {...props}
      onCameraReady={onSettled}
      onMountError={(error) => {
        onSettled();
        props.onMountError?.(error);
      }}
    />
  ));
  useEffect(() => {
    const holder = document.createElement('div');
    frame.current?.replaceChildren(holder);
    const root = createRoot(holder);
    const starting = new Promise<void>((onSettled) => root.render(view(onSettled)));
    return () => void starting.then(() => root.unmount());
  }, []);
  return <div ref={frame} />;
}
