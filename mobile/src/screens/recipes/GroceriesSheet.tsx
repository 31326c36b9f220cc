import { counted } from '@porchlight/domain/core/text';
import { comesFromTheTap, groceriesFor } from '@porchlight/domain/recipes/groceries';
import type { Ingredient } from '@porchlight/domain/recipes/recipe';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { shoppingItems } from '@porchlight/domain/shopping/item';
import { thingOf } from '@porchlight/domain/shopping/names';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, LinkButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { ChoiceRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useRecords } from '../../state/records';
import { IngredientWords } from './IngredientWords';

const TICKED = { name: 'checkmark-circle', tone: 'accent' } as const;
const UNTICKED = { name: 'ellipse-outline', tone: 'faint' } as const;

interface Props {
  ingredients: readonly Ingredient[];
  servings: number;
  onClose(): void;
}

export function GroceriesSheet({ ingredients, servings, onClose }: Props): ReactNode {
  const act = useAct();
  const items = useRecords(shoppingItems);
  const onTheList = useMemo(() => new Set(items.filter(({ bought }) => !bought).map(thingOf)), [items]);
  const [groceries] = useState(() => groceriesFor(ingredients));
  const [wanted, setWanted] = useState(() => groceries.filter((grocery) => !comesFromTheTap(grocery)));

  async function add(): Promise<void> {
    onClose();
    const added = await Promise.all(wanted.map((grocery) => act(shoppingActions.create, grocery)));
    if (added.every(Boolean))
      toast(`Added ${counted(added.length, 'item')} to shopping`, { label: 'View', onPress: () => go('Shopping') });
  }

  const label = wanted.length > 0 ? `Add ${counted(wanted.length, 'item')}` : 'Nothing to add';
  return (
    <Sheet
      title="Add to shopping"
      onClose={onClose}
      footer={<Button label={label} isDisabled={wanted.length === 0} onPress={add} />}
    >
      <Inline>
        <Text type="small" tone="soft" style={layout.fill}>
          For {counted(servings, 'serving')}. Untick what you have.
        </Text>
        <LinkButton
          label={wanted.length > 0 ? 'Untick all' : 'Tick all'}
          onPress={() => setWanted(wanted.length > 0 ? [] : groceries)}
        />
      </Inline>
      <Rows>
        {groceries.map((grocery, index) => {
          const isWanted = wanted.includes(grocery);
          return (
            <ChoiceRow
              key={index}
              role="checkbox"
              isChosen={isWanted}
              leading={<Icon {...(isWanted ? TICKED : UNTICKED)} size={30} />}
              title={<IngredientWords {...grocery} />}
              detail={onTheList.has(thingOf(grocery)) && 'Already on the list'}
              trailing={null}
              onPress={() =>
                setWanted(groceries.filter((each) => (each === grocery ? !isWanted : wanted.includes(each))))
              }
            />
          );
        })}
      </Rows>
    </Sheet>
  );
}
