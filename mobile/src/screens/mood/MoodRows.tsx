import type { MemberMood } from '@porchlight/domain/mood/mood';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Face } from './Face';
import { FACES } from './moodWords';

/** Who felt what, with the whole of each note. */
export function MoodRows({ felt }: { felt: readonly MemberMood[] }): ReactNode {
  return (
    <Rows>
      {felt.map(({ id, member, mood, note }) => (
        <Row
          key={id}
          leading={<Avatar person={member} size={36} />}
          title={member.displayName}
          detail={
            <Text type="small" tone="soft">
              {note === null ? FACES[mood].word : `${FACES[mood].word} · ${note}`}
            </Text>
          }
          trailing={<Face mood={mood} size="heading" />}
        />
      ))}
    </Rows>
  );
}
