import { parseInput } from '@porchlight/domain/core/refusal';
import { counted } from '@porchlight/domain/core/text';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { parseTypedItems, type TypedItem } from '@porchlight/domain/shopping/entry';
import { itemFavourites, shoppingItems } from '@porchlight/domain/shopping/item';
import { suggestItems } from '@porchlight/domain/shopping/listing';
import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { briefly } from '../../components/briefly';
import { IconButton } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { QuickField } from '../../components/QuickField';
import { toast, wordsFor } from '../../components/toast';
import { useSubmit } from '../../state/actions';
import { useRecords } from '../../state/records';
import { useQuery } from '../../state/useQuery';

const MOST_SUGGESTIONS = 6;
const MOST_LINES = 200;
/** In a longer list, a new item may land out of sight. */
const ROWS_IN_VIEW = 6;

export function AddItemField({ input }: { input: RefObject<TextInput | null> }): ReactNode {
  const submit = useSubmit();
  const remembered = useRecords(itemFavourites);
  const isLong = useRecords(shoppingItems).length >= ROWS_IN_VIEW;
  const [query, { value: typed, onChange: setTyped }] = useQuery();
  const [error, setError] = useState<string>();
  const suggestions = useMemo(
    () => suggestItems(remembered, parseTypedItems(query)[0]?.name ?? '', MOST_SUGGESTIONS),
    [remembered, query],
  );

  async function add(text: string, items: TypedItem[] = parseTypedItems(text)): Promise<void> {
    input.current?.focus();
    if (items.length > MOST_LINES) return setError(`Add up to ${MOST_LINES} lines at a time.`);
    try {
      // One bad line holds back the whole paste, so that mending it and trying again adds nothing twice.
      for (const item of items) parseInput(shoppingActions.create.input, item);
      setTyped('');
      const [line] = await Promise.all(items.map((item) => submit(shoppingActions.create, item)));
      if (items.length > 1) toast(`Added ${counted(items.length, 'item')}`);
      else if (line?.aliases.length)
        toast(`Already on the list: ${briefly(line.name)}${items[0]?.qty ? `, now ${line.qty}` : ''}`);
      else if (line && isLong) toast(`Added: ${briefly(line.name)}`);
    } catch (problem) {
      setTyped(text);
      setError(wordsFor(problem));
    }
  }

  function change(text: string): void {
    setTyped(text);
    setError(undefined);
    const isPastedList = /[\r\n]/.test(text) && !/[\r\n]/.test(typed);
    if (isPastedList) void add(text);
  }

  return (
    <>
      <QuickField
        isCapped
        ref={input}
        label="Add an item"
        icon="add"
        value={typed}
        error={error}
        onChange={change}
        onEnter={() => add(typed)}
        after={
          typed.trim() !== '' && (
            <IconButton icon="arrow-up-circle" tone="accent" label="Add to the list" onPress={() => add(typed)} />
          )
        }
      />
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map(({ id, name, starred }) => (
            <Chip
              key={id}
              label={name}
              spokenLabel={`Add ${name}`}
              icon={starred ? 'star' : undefined}
              onPress={() => add(typed, [{ name, qty: parseTypedItems(typed)[0]?.qty ?? null }])}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}
