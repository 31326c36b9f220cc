import { listed } from '@porchlight/domain/core/text';
import type { Member } from '@porchlight/domain/households/household';
import { initialsAmong } from '@porchlight/domain/households/initials';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { HouseholdContext } from '../state/household';
import { useLook } from '../theme/look';
import type { Hue } from '../theme/palette';
import { layout } from './layout';
import { Text } from './Text';

type Person = Pick<Member, 'id' | 'displayName' | 'colourIndex'>;

function Disc({ text, hue, size }: { text: string; hue: Hue; size: number }): ReactNode {
  const { colours } = useLook();
  return (
    <View
      aria-hidden
      style={[
        layout.centred,
        {
          width: size,
          height: size,
          borderRadius: size,
          borderWidth: 2,
          borderColor: colours.card,
          backgroundColor: hue.tint,
        },
      ]}
    >
      <Text
        type="heading"
        colour={hue.strong}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({ person, size = 30 }: { person: Person; size?: number }): ReactNode {
  const names = use(HouseholdContext)?.members.map(({ displayName }) => displayName) ?? [];
  return <Disc text={initialsAmong(names, person.displayName)} hue={useLook().hueOfPerson(person)} size={size} />;
}

/** Several people, overlapping. Past `most`, the last disc counts the rest. */
export function Avatars({
  people,
  size = 30,
  most = 3,
}: {
  people: readonly Person[];
  size?: number;
  most?: number;
}): ReactNode {
  const { hues } = useLook();
  if (people.length === 0) return null;
  const shown = people.length > most ? people.slice(0, most - 1) : people;
  const overlap = { marginLeft: -size / 4 };
  return (
    <View
      role="img"
      aria-label={listed(people.map((person) => person.displayName))}
      style={[layout.inline, { paddingLeft: size / 4 }]}
    >
      {shown.map((person) => (
        <View key={person.id} style={overlap}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {shown.length < people.length && (
        <View style={overlap}>
          <Disc text={`+${people.length - shown.length}`} hue={hues.quiet} size={size} />
        </View>
      )}
    </View>
  );
}
