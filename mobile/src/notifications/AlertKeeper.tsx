import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { toastProblem } from '../components/toast';
import type { AlertTap } from '../device/notifier/port';
import { AlertBanners } from '../screens/home/AlertBanners';
import { useDevice, useGate, useVisit } from '../state/contexts';
import { lendToBackground } from './background';
import { bellringerFor } from './bellringer';
import { markNoticeRead } from './noticeAlerts';
import { useFollowLink } from './useFollowLink';

/** Keeps reminders booked and notices shown for whoever is signed in, and answers presses on them. */
export function AlertKeeper(): ReactNode {
  const device = useDevice();
  const gate = useGate();
  const visit = useVisit();
  const follow = useFollowLink();
  const { notifier } = device;

  useEffect(() => {
    const ringer = bellringerFor(device, visit);
    // Timers stop in the background, so a change made just before leaving is planned at once.
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') ringer.catchUp().catch(console.error);
    });
    const stops = [
      () => leaving.remove(),
      ringer.watch(),
      lendToBackground(ringer),
      // Not on unmounting, which also happens when Android closes the app.
      gate.state.subscribe((state) => {
        const isStillHere = state.phase === 'inside' && state.visit.engine.userId === visit.engine.userId;
        if (!isStillHere) ringer.silence().catch(console.error);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [device, gate, visit]);

  function open({ key, link }: AlertTap): void {
    follow(link);
    Promise.all([notifier.dismiss(key), markNoticeRead(visit.engine, key)]).catch(toastProblem);
  }
  const onTap = useEffectEvent(open);
  useEffect(() => notifier.watchTaps((tap) => onTap(tap)), [notifier]);

  return notifier.banners && <AlertBanners banners={notifier.banners} onOpen={open} />;
}
