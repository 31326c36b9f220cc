import { listed } from '@porchlight/domain/core/text';
import type { Task } from '@porchlight/domain/tasks/task';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Columns } from '../../components/layout';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { space } from '../../theme/scale';
import { useTaskFacts } from './TaskRow';
import { useVerdicts } from './useVerdicts';

const styles = StyleSheet.create({ answers: { padding: space.lg - 2, paddingTop: space.xs } });

export function ApprovalRow({ task }: { task: Task }): ReactNode {
  const { approve, reject } = useVerdicts();
  const { person } = useHousehold();
  const author = person(task.createdBy);
  const doers = task.assignees.flatMap((id) => person(id)?.displayName ?? []).map(briefly);
  const facts = useTaskFacts(task);
  return (
    <View role="group" aria-label={task.title}>
      <Row
        leading={author && <Avatar person={author} size={40} />}
        title={task.title}
        detail={
          <>
            <Facts
              lines={3}
              facts={[author && `From ${briefly(author.displayName)}`, doers.length > 0 && `for ${listed(doers)}`]}
            />
            <Facts facts={facts} />
          </>
        }
        onPress={() => go('Task', { id: task.id })}
      />
      <View style={styles.answers}>
        <Columns>
          <Button kind="quiet" label="Reject" onPress={() => reject(task)} />
          <Button label="Approve" onPress={() => approve(task)} />
        </Columns>
      </View>
    </View>
  );
}
