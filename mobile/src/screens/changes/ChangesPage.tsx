import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, LinkButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyView } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Labelled } from '../../components/Labelled';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { OutboxEntry } from '../../offline/outbox';
import { typedText } from '../../offline/typedText';
import { useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useCopy } from '../../state/useCopy';
import { changeInWords } from './changeWords';

function StuckChange({ entry, onClose }: { entry: OutboxEntry; onClose(): void }): ReactNode {
  const engine = useEngine();
  const copy = useCopy();
  const typed = typedText(entry.input).join('\n');
  const buttons = (
    <>
      {typed !== '' && (
        <Button kind="quiet" icon="copy-outline" label="Copy the text" onPress={() => copy(typed).then(onClose)} />
      )}
      <Button kind="destructive" label="Discard this change" onPress={() => engine.discard(entry).then(onClose)} />
    </>
  );
  return (
    <Sheet title={changeInWords(entry)} onClose={onClose} footer={buttons}>
      <Callout kind="warning" text={entry.reason} />
      {typed !== '' && (
        <Labelled label="What you typed">
          <Text selectable>{typed}</Text>
        </Labelled>
      )}
    </Sheet>
  );
}

export function ChangesPage(): ReactNode {
  const engine = useEngine();
  const dates = useDates();
  const entries = useStore(engine.outbox.entries);
  const [openKey, setOpenKey] = useState<string>();
  const open = entries.find(({ key, state }) => key === openKey && (state === 'parked' || state === 'refused'));
  const groups = useMemo(() => {
    const headings = {
      parked: (
        <Heading title="Couldn’t be sent" tone="warning">
          <LinkButton label="Try again" onPress={() => engine.retryParked()} />
        </Heading>
      ),
      refused: <Heading title="Not accepted" tone="danger" />,
      waiting: (
        <Heading title="Waiting to send">
          <LinkButton label="Send now" onPress={() => engine.wake()} />
        </Heading>
      ),
    };
    return Object.entries(headings).map(([key, heading]) => ({
      key,
      heading,
      items: entries.filter(({ state }) => state === key).map((entry) => ({ ...entry, id: entry.key })),
    }));
  }, [engine, entries]);

  return (
    <Page title="Unsent changes" subtitle="Kept safe on this device" isFixed>
      <GroupedList
        groups={groups}
        renderItem={(entry) => (
          <Row
            icon={entry.state === 'waiting' ? 'time-outline' : 'alert-circle-outline'}
            title={changeInWords(entry)}
            detail={entry.reason ?? dates.dayAndTime(entry.at)}
            onPress={entry.state === 'waiting' ? undefined : () => setOpenKey(entry.key)}
          />
        )}
        empty={
          <EmptyView
            icon="cloud-done"
            hue="good"
            title="Everything has been sent"
            hint="Changes that you make offline wait here until you’re back."
          />
        }
      />
      {open && <StuckChange entry={open} onClose={() => setOpenKey(undefined)} />}
    </Page>
  );
}
