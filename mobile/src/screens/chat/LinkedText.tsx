import { tokenize } from 'linkifyjs';
import { useMemo, type ReactNode } from 'react';
import { Linking, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Text } from '../../components/Text';
import { warn } from '../../components/toast';
import type { Tone } from '../../theme/look';

const SAFE_TO_OPEN = /^(https?|mailto):/i;

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

function Anchor({ href, tone, children }: { href: string; tone: Tone; children: string }): ReactNode {
  function follow(event: GestureResponderEvent): void {
    event.preventDefault();
    Linking.openURL(href).catch(() => warn('Nothing on this device can open that link.'));
  }
  // With `href`, a browser makes it a real link, which the keyboard can follow and the mouse can copy.
  return (
    <Text role="link" tone={tone} style={styles.link} onPress={follow} {...{ href }}>
      {children}
    </Text>
  );
}

/** Someone's words, with their web and email addresses made tappable. It goes inside a `Text`. */
export function LinkedText({ text, tone }: { text: string; tone: Tone }): ReactNode {
  const tokens = useMemo(() => tokenize(text), [text]);
  return tokens.map((token, index) =>
    token.isLink && SAFE_TO_OPEN.test(token.toHref('https')) ? (
      <Anchor key={index} href={token.toHref('https')} tone={tone}>
        {token.toString()}
      </Anchor>
    ) : (
      token.toString()
    ),
  );
}
