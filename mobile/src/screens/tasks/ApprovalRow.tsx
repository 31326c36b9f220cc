import { taskActions } from '@porchlight/domain/tasks/actions';
import type { Task } from '@porchlight/domain/tasks/task';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmFirst } from '../../components/ask';
import { Avatar } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Columns } from '../../components/layout';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { space } from '../../theme/scale';
import { useTaskFacts } from './TaskRow';

const styles = StyleSheet.create({ answers: { padding: space.lg - 2, paddingTop: space.xs } });

export function ApprovalRow({ task }: { task: Task }): ReactNode {
  const act = useAct();
  const author = useHousehold().person(task.createdBy);
  const facts = useTaskFacts(task);
  async function reject(): Promise<void> {
    if (await confirmFirst('Reject this task?', `“${task.title}” will be deleted.`, 'Reject'))
      await act(taskActions.reject, task.id);
  }
  return (
    <View role="group" aria-label={task.title}>
      <Row
        leading={author && <Avatar person={author} size={40} />}
        title={task.title}
        detail={<Facts lines={3} facts={[author && `From ${briefly(author.displayName)}`, ...facts]} />}
        onPress={() => go('Task', { id: task.id })}
      />
      <View style={styles.answers}>
        <Columns>
          <Button kind="quiet" label="Reject" onPress={reject} />
          <Button label="Approve" onPress={() => act(taskActions.approve, task.id)} />
        </Columns>
      </View>
    </View>
  );
}
