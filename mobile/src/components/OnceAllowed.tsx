import { useState, type ReactNode } from 'react';

interface Props {
  isAllowed: boolean;
  otherwise: ReactNode;
  children: ReactNode;
}

/** For an editor. If the person's role changes while it is open, their typing stays, and Save says what is wrong. */
export function OnceAllowed({ isAllowed, otherwise, children }: Props): ReactNode {
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) setWasAllowed(true);
  return wasAllowed ? children : otherwise;
}
