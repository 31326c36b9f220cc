import { loyaltyCards, type cardFields } from '@porchlight/domain/cards/card';
import { problemWithCode, suggestFormat, typedCode } from '@porchlight/domain/cards/codes';
import type { Barcode } from '@porchlight/domain/cards/formats';
import { storeKey } from '@porchlight/domain/cards/stores';
import { itemFavourites } from '@porchlight/domain/shopping/item';
import { labelsInUse } from '@porchlight/domain/shopping/listing';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { Rows } from '../../components/Card';
import { Chip, ChipStrip } from '../../components/Chip';
import { ColourPicker } from '../../components/ColourPicker';
import { Field } from '../../components/Field';
import { layout, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { VisibilityPicker } from '../../components/VisibilityPicker';
import { useRecords } from '../../state/records';
import type { FieldBinding, Form } from '../../state/useForm';
import { CARD_PALETTE, cardGround, PRINT } from '../../theme/cardColours';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';
import { BarcodeView } from './BarcodeView';
import { FormatPicker } from './FormatPicker';

export type CardValues = z.output<typeof cardFields>;

const MOST_STORES_OFFERED = 8;

const styles = StyleSheet.create({
  preview: { minHeight: 96, paddingVertical: space.lg, backgroundColor: PRINT.paper },
  blank: { ...layout.centred, minHeight: 96, padding: space.lg },
});

export function isSameBarcode(a: Barcode, b: Barcode | undefined): boolean {
  return a.code === b?.code && a.format === b.format;
}

/** Offers the shopping list's stores that have no card yet. */
function StoreField(field: FieldBinding<string> & { autoFocus: boolean }): ReactNode {
  const [remembered, cards] = [useRecords(itemFavourites), useRecords(loyaltyCards)];
  const cardless = useMemo(() => {
    const taken = new Set(cards.map(({ store }) => storeKey(store)));
    return labelsInUse(remembered, 'store').filter((store) => !taken.has(storeKey(store)));
  }, [remembered, cards]);
  const typed = storeKey(field.value);
  const offered = cardless.filter((store) => storeKey(store) !== typed && storeKey(store).includes(typed));
  return (
    <Stack gap="sm">
      <Field label="Store" placeholder="Where do you use it?" autoCapitalize="words" {...field} />
      {offered.length > 0 && (
        <ChipStrip>
          {offered.slice(0, MOST_STORES_OFFERED).map((store) => (
            <Chip key={store} label={store} onPress={() => field.onChange(store)} />
          ))}
        </ChipStrip>
      )}
    </Stack>
  );
}

interface Props {
  form: Form<CardValues>;
  /** The code as it was scanned or saved. It is drawn just as it is, and typing doesn't change its format. */
  known: Barcode | undefined;
  isOwn: boolean;
  /** Inside the number's field. */
  scanButton?: ReactNode;
}

export function CardFields({ form, known, isOwn, scanButton }: Props): ReactNode {
  const [isFormatChosen, setFormatChosen] = useState(false);
  // The dark theme lightens swatches, but a card keeps its colour.
  const trueColour = useLook().scheme === 'dark' ? cardGround : undefined;
  const { values } = form;
  const { format } = values;
  const isExact = isSameBarcode(values, known);
  const code = isExact ? values.code : typedCode(values);
  const problem = problemWithCode({ format, code }, isExact);
  return (
    <>
      <StoreField autoFocus={values.store === ''} {...form.bind('store')} />
      <Field
        label="Card number"
        placeholder="Under the barcode"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        after={scanButton}
        {...form.bind('code')}
        onChange={(typed) => form.set({ code: typed, format: known || isFormatChosen ? format : suggestFormat(typed) })}
      />
      <Rows>
        {problem === undefined ? (
          <View style={styles.preview}>
            <BarcodeView use="preview" format={format} code={code} />
          </View>
        ) : (
          <View style={styles.blank}>
            <Text type="small" tone="faint" isCentred>
              {code === '' || form.errors.code ? 'The barcode will appear here.' : problem}
            </Text>
          </View>
        )}
        <FormatPicker
          value={format}
          onChange={(chosen) => {
            setFormatChosen(true);
            // Setting the code again clears what the last format had against it.
            form.set({ format: chosen, code: values.code });
          }}
        />
      </Rows>
      <ColourPicker colours={CARD_PALETTE} pastelOf={trueColour} {...form.bind('colour')} />
      {isOwn && (
        <VisibilityPicker
          value={values.shared ? 'shared' : 'personal'}
          onChange={(visibility) => form.set({ shared: visibility === 'shared' })}
        />
      )}
    </>
  );
}
