import type { Invite } from '@porchlight/domain/households/invites';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useDesk } from './useDesk';

export interface Invites {
  /** Newest first. */
  open: Invite[];
  make(role: Invite['role']): Promise<void>;
  revoke(code: string): Promise<void>;
}

/** Codes are secrets, so no device stores them. While on show they are fetched each minute, and when people come or go. */
export function useInvites(): Invites {
  const desk = useDesk();
  const { members } = useHousehold();
  const { now } = useDates();
  const isFocused = useIsFocused();
  const isRetrying = useStore(useEngine().health, (health) => health.isRetrying);
  const [open, setOpen] = useState<Invite[]>([]);
  const [changesMade, setChangesMade] = useState(0);

  useEffect(() => {
    if (!isFocused || isRetrying) return;
    let isWanted = true;
    desk.invites().then(
      (fetched) => isWanted && setOpen(fetched),
      () => undefined,
    );
    return () => void (isWanted = false);
  }, [desk, isFocused, isRetrying, members, now, changesMade]);

  function show(code: string, ...made: Invite[]): void {
    setOpen((before) => [...made, ...before.filter((invite) => invite.code !== code)]);
    setChangesMade((count) => count + 1);
  }

  return {
    open,
    make: (role) => desk.invite(role).then((invite) => show(invite.code, invite)),
    revoke: (code) => desk.revoke(code).then(() => show(code)),
  };
}
