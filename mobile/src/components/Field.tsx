import { createContext, use, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import type { FieldBinding } from '../state/useForm';
import { themed, useLook } from '../theme/look';
import { MOST_SYSTEM_SCALE, radius, reach, space } from '../theme/scale';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Labelled, useFieldStyles } from './Labelled';

/** What Enter does in the fields beneath it. */
export const EnterContext = createContext<(() => unknown) | undefined>(undefined);

export interface FieldProps extends Omit<TextInputProps, 'value' | 'onChange'>, FieldBinding<string> {
  label: string;
  /** The label is then only spoken, and stands in as the placeholder. */
  hidesLabel?: boolean;
  hint?: string;
  icon?: IconName;
  after?: ReactNode;
  /** In place of the usual box: a pill, or nothing but the text, for writing straight onto a page. */
  shape?: 'round' | 'bare';
  ref?: Ref<TextInput>;
}

/** Has a multiline field grow with its text in a browser, as it does by itself on a phone. */
const GROWS_WITH_TEXT: object = Platform.select({ web: { fieldSizing: 'content' }, default: {} });

/** Android raises no keyboard for a field whose window, such as a sheet's, has only just opened. */
const WINDOW_READY_MS = 100;

const useStyles = themed(({ colours, type }) => ({
  // iOS sets one line of text off centre when it has a line height.
  input: {
    ...type.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colours.ink,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.md,
  },
  tall: { ...GROWS_WITH_TEXT, lineHeight: type.body.lineHeight, minHeight: 104, textAlignVertical: 'top' },
  round: { borderRadius: radius.xl, paddingLeft: space.lg },
  bare: { minHeight: reach.least, paddingLeft: 0, borderWidth: 0, backgroundColor: 'transparent', boxShadow: 'none' },
}));

/** Focuses a field with the cursor after so many characters. */
export function focusAt(input: TextInput, place: number): void {
  input.focus();
  // react-native-web hands over the element itself, which has no `setSelection`.
  if (Platform.OS === 'web') (input as unknown as HTMLTextAreaElement).setSelectionRange(place, place);
  else input.setSelection(place, place);
}

export function Field({
  label,
  hidesLabel,
  hint,
  error,
  icon,
  after,
  shape,
  onChange,
  onFocus,
  onBlur,
  style,
  autoFocus,
  ref,
  ...input
}: FieldProps): ReactNode {
  const [frame, styles] = [useFieldStyles(), useStyles()];
  const { colours, scheme } = useLook();
  const [isFocused, setFocused] = useState(false);
  const onEnter = use(EnterContext);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput, []);
  const [focusesLate] = useState(autoFocus && Platform.OS === 'android');
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => field.current?.focus(), WINDOW_READY_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);
  return (
    <Labelled label={hidesLabel ? undefined : label} hint={hint} error={error}>
      <View style={[frame.box, isFocused && frame.focused, Boolean(error) && frame.wrong, shape && styles[shape]]}>
        {icon && <Icon name={icon} />}
        <TextInput
          ref={field}
          autoFocus={autoFocus && !focusesLate}
          // iOS lifts a field clear of the keyboard only if the field doesn't scroll by itself.
          scrollEnabled={input.multiline ? false : undefined}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={hidesLabel ? label : undefined}
          placeholderTextColor={colours.faint}
          cursorColor={colours.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MOST_SYSTEM_SCALE}
          onChangeText={onChange}
          onSubmitEditing={input.multiline ? undefined : () => onEnter?.()}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tall, style]}
          {...input}
        />
        {after}
      </View>
    </Labelled>
  );
}

export function SearchField(props: FieldProps): ReactNode {
  const clear = props.value !== '' && (
    <IconButton icon="close-circle" label="Clear search" onPress={() => props.onChange('')} />
  );
  return (
    <Field
      hidesLabel
      icon="search-outline"
      role="searchbox"
      enterKeyHint="search"
      autoCorrect={false}
      after={clear}
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps): ReactNode {
  const [isShown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={isShown ? 'Hide what I type' : 'Show what I type'}
      onPress={() => setShown(!isShown)}
    />
  );
  return <Field secureTextEntry={!isShown} autoCapitalize="none" autoCorrect={false} after={reveal} {...props} />;
}
