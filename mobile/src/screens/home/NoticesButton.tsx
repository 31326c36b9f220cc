import { notices } from '@porchlight/domain/alerts/notice';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/Button';
import { Badge } from '../../components/Chip';
import { go } from '../../navigation/go';
import { useRecords } from '../../state/records';
import { space } from '../../theme/scale';

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -space.xs, right: -space.xs } });

export function NoticesButton(): ReactNode {
  const unread = useRecords(notices).filter((notice) => !notice.read).length;
  return (
    <RoundButton
      icon="notifications-outline"
      label={unread > 0 ? `Notices, ${unread} new` : 'Notices'}
      onPress={() => go('Notices')}
    >
      <View style={styles.badge}>
        <Badge count={unread} />
      </View>
    </RoundButton>
  );
}
