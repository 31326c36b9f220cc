import type { Member } from '@porchlight/domain/households/household';
import { useRef, useState } from 'react';
import type { Access } from '../../api/households';
import { toastProblem } from '../../components/toast';
import { oneAtATime } from '../../offline/stored';
import { useDesk } from './useDesk';

/** A member as they will be once the server agrees. Changes show at once and are sent in order, so quick taps all count. */
export function useAccess(member: Member): [Member, (change: Access) => Promise<void>] {
  const desk = useDesk();
  const [inTurn] = useState(oneAtATime);
  const [wanted, setWanted] = useState<Access>({});
  const unanswered = useRef(0);

  async function change(access: Access): Promise<void> {
    setWanted((before) => ({ ...before, ...access }));
    unanswered.current += 1;
    await inTurn(() => desk.setAccess(member.id, access)).catch(toastProblem);
    unanswered.current -= 1;
    if (unanswered.current === 0) setWanted({});
  }

  return [{ ...member, ...wanted }, change];
}
