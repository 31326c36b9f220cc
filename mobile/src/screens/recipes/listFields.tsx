import {
  faultIn,
  INGREDIENT_LIST,
  STEP_LIST,
  withLines,
  type ListInHand,
  type ListKind,
} from '@porchlight/domain/recipes/editing';
import type { Ingredient } from '@porchlight/domain/recipes/recipe';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { Inline, layout, Stack } from '../../components/layout';
import { MoveButtons } from '../../components/MoveButtons';
import { QuickField } from '../../components/QuickField';
import { Text } from '../../components/Text';
import type { FieldBinding } from '../../state/useForm';
import { themed } from '../../theme/look';
import { space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';

type ListBinding<Item> = FieldBinding<ListInHand<Item>>;

const useStyles = themed(({ fontScale }) => ({
  line: { alignItems: 'flex-start' },
  amount: { width: 120 * fontScale, maxWidth: '42%' },
  nameBelow: { width: '100%', marginTop: space.xs, marginBottom: space.sm },
  growing: { minHeight: 0 },
  remove: { marginHorizontal: -space.sm },
  stepHead: { marginRight: -space.sm, marginTop: -space.xs },
}));

/** Enter adds one character at a time. Several at once with a line break among them are a paste. */
function isPastedList(text: string, before: string): boolean {
  const lineCount = (some: string): number => some.trim().split(/[\r\n]+/).length;
  return text.length !== before.length + 1 && lineCount(text) > lineCount(before);
}

function edited<Item>(list: ListInHand<Item>, at: number, item: Item): ListInHand<Item> {
  return { ...list, lines: list.lines.map((line, index) => (index === at ? { ...line, item } : line)) };
}

interface AdderProps<Item> extends ListBinding<Item> {
  kind: ListKind<Item>;
  label: string;
  hint: string;
}

function LineAdder<Item>({ kind, value, onChange, error, ...field }: AdderProps<Item>): ReactNode {
  const enter = (text: string): void => onChange({ ...withLines(value, kind.read(text)), typed: '' });
  const label = `Add this ${kind.noun.toLowerCase()}`;
  return (
    <QuickField
      {...field}
      icon="add"
      error={value.lines.some(({ item }) => faultIn(kind, item)) ? undefined : error}
      value={value.typed}
      onChange={(typed) => (isPastedList(typed, value.typed) ? enter(typed) : onChange({ ...value, typed }))}
      onEnter={() => enter(value.typed)}
      after={
        value.typed.trim() !== '' && (
          <IconButton icon="arrow-up-circle" tone="accent" label={label} onPress={() => enter(value.typed)} />
        )
      }
    />
  );
}

function IngredientLine({
  value,
  onChange,
  error,
  item,
  index,
}: ListBinding<Ingredient> & { item: Ingredient; index: number }): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const rename = (name: string): void =>
    onChange(
      isPastedList(name, item.name)
        ? withLines(value, INGREDIENT_LIST.read(`${item.qty ?? ''} ${name}`), index)
        : edited(value, index, { ...item, name }),
    );
  const remove = (
    <IconButton
      icon="close"
      label={`Remove ingredient ${index + 1}`}
      onPress={() => onChange(withLines(value, [], index))}
      style={styles.remove}
    />
  );
  return (
    <Inline wraps={isCramped} style={styles.line}>
      <View style={isCramped ? layout.fill : styles.amount}>
        <QuickField
          label={`Amount of ingredient ${index + 1}`}
          placeholder="Amount"
          autoCapitalize="none"
          value={item.qty ?? ''}
          onEnter={Keyboard.dismiss}
          onChange={(qty) => onChange(edited(value, index, { ...item, qty }))}
        />
      </View>
      {isCramped && remove}
      <View style={isCramped ? styles.nameBelow : layout.fill}>
        <QuickField
          label={`Ingredient ${index + 1}`}
          value={item.name}
          error={error && faultIn(INGREDIENT_LIST, item)}
          onEnter={Keyboard.dismiss}
          onChange={rename}
        />
      </View>
      {!isCramped && remove}
    </Inline>
  );
}

export function IngredientFields(binding: ListBinding<Ingredient>): ReactNode {
  return (
    <Stack gap="sm">
      {binding.value.lines.map(({ key, item }, index) => (
        <IngredientLine key={key} item={item} index={index} {...binding} />
      ))}
      <LineAdder
        kind={INGREDIENT_LIST}
        label="Add an ingredient"
        hint="Type “200 g flour”, or paste a whole list."
        {...binding}
      />
    </Stack>
  );
}

export function StepFields(binding: ListBinding<string>): ReactNode {
  const styles = useStyles();
  const { value, onChange, error } = binding;
  return (
    <Stack gap="sm">
      {value.lines.map(({ key, item }, index) => (
        <View key={key}>
          <View style={[layout.inline, styles.stepHead]}>
            <Text type="label" tone="soft" style={layout.fill}>
              Step {index + 1}
            </Text>
            <MoveButtons
              name={`step ${index + 1}`}
              items={value.lines}
              index={index}
              onChange={(lines) => onChange({ ...value, lines })}
            />
            <IconButton
              icon="close"
              label={`Remove step ${index + 1}`}
              onPress={() => onChange(withLines(value, [], index))}
            />
          </View>
          <Field
            multiline
            hidesLabel
            label={`Step ${index + 1}`}
            value={item}
            error={error && faultIn(STEP_LIST, item)}
            style={styles.growing}
            onChange={(text) =>
              onChange(
                isPastedList(text, item) ? withLines(value, STEP_LIST.read(text), index) : edited(value, index, text),
              )
            }
          />
        </View>
      ))}
      <LineAdder kind={STEP_LIST} label="Add a step" hint="Each line that you paste becomes a step." {...binding} />
    </Stack>
  );
}
