import { notes } from '@porchlight/domain/notes/note';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { confirmFirst } from '../../components/ask';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Columns, Inline, layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { go } from '../../navigation/go';
import { typedText } from '../../offline/typedText';
import { useVisit } from '../../state/contexts';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { useCopy } from '../../state/useCopy';
import { useForm } from '../../state/useForm';
import { useRemembered } from '../../state/useRemembered';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';
import { discardKept, KEPT_STEPS, keptTextsIn, saveAsCopy, type KeptStep, type KeptText } from './keptText';

const useStyles = themed(({ colours }) => ({
  typed: { paddingLeft: space.md, paddingVertical: space.sm, borderRadius: radius.md, backgroundColor: colours.inset },
}));

function Offer({ kept }: { kept: KeptText }): ReactNode {
  const styles = useStyles();
  const visit = useVisit();
  const copy = useCopy();
  const typed = typedText(kept.content).join('\n');
  const saving = useForm({}, async () => {
    const saved = await saveAsCopy(visit, kept);
    if (saved) toast('Saved as a copy', { label: 'Open', onPress: () => go('Note', { id: saved.id }) });
  });

  async function discard(): Promise<void> {
    const isSure = await confirmFirst('Discard your version?', 'What you typed will be lost.', 'Discard my version');
    if (isSure) await discardKept(visit, kept);
  }

  return (
    <Card>
      <Inline>
        <Icon name="alert-circle" tone="warning" />
        <Text type="strong">Your changes weren’t saved</Text>
      </Inline>
      <Text type="small" tone="soft">
        {kept.note ? 'Someone else was editing the note.' : 'The note has been deleted.'} Your version is safe here.
      </Text>
      <Inline style={styles.typed}>
        <Text type="small" lines={4} style={layout.fill}>
          {typed}
        </Text>
        <IconButton icon="copy-outline" label="Copy the text" onPress={() => copy(typed)} />
      </Inline>
      <Callout kind="danger" text={saving.problem} />
      <Columns gap="sm" least={140}>
        <Button kind="quiet" label="Discard" onPress={discard} />
        <Button label="Save as a copy" onPress={saving.submit} />
      </Columns>
    </Card>
  );
}

/** Offers back the typing that was refused: for one note, or for all of the household's. */
export function KeptTextOffers({ noteId }: { noteId?: string }): ReactNode {
  const { household } = useHousehold();
  const all = useRecords(notes);
  const entries = useStore(useVisit().engine.outbox.entries);
  const [steps] = useRemembered<KeptStep[] | undefined>(KEPT_STEPS, undefined);
  const keptTexts = useMemo(() => keptTextsIn(household.id, all, entries, steps), [household.id, all, entries, steps]);
  return keptTexts
    .filter((kept) => noteId === undefined || kept.noteId === noteId)
    .map((kept) => <Offer key={kept.noteId} kept={kept} />);
}
