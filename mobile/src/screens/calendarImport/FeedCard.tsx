import type { CalendarFeed } from '@porchlight/domain/calendar/feed';
import { Refusal } from '@porchlight/domain/core/refusal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Icon, IconTile } from '../../components/Icon';
import { Columns, Inline, layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { toastProblem, warn } from '../../components/toast';
import { go } from '../../navigation/go';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { useAudience } from './feedLooks';
import { ImportResult } from './ImportResult';
import { NewAddressSheet } from './NewAddressSheet';
import { bytesToImport, useImports } from './useImports';
import { useRemoveFeed } from './useRemoveFeed';

const BUTTON_WIDTH = 132;

/** Failures that waiting won't mend. */
const NEEDS_NEW_ADDRESS = [
  'feed_address_refused',
  'feed_sign_in_page',
  'feed_redirect_loop',
  'feed_not_a_calendar',
  'feed_private_address',
];

/** The server keeps why a fetch failed, and the card shows that in full. */
function pointToCard(error: unknown): void {
  if (!(error instanceof Refusal && [422, 502].includes(error.status))) throw error;
  warn('That calendar couldn’t be refreshed.');
}

function OwnerButtons({ feed }: { feed: CalendarFeed }): ReactNode {
  const imports = useImports();
  const { chooseFile } = useDevice();
  const [isBusy, setBusy] = useState(false);
  const [isReplacing, setReplacing] = useState(false);
  const { id, kind, problem } = feed;

  async function update(): Promise<unknown> {
    const file = kind === 'file' ? await chooseFile() : undefined;
    if (file === null) return;
    setBusy(true);
    return file ? imports.upload(await bytesToImport(file), { id }) : imports.refresh(id).catch(pointToCard);
  }

  return (
    <>
      {NEEDS_NEW_ADDRESS.includes(problem?.code ?? '') && (
        <Button label="Paste a new address" onPress={() => setReplacing(true)} />
      )}
      <Columns least={BUTTON_WIDTH}>
        <Button
          kind="quiet"
          label={kind === 'file' ? 'Import again' : 'Refresh'}
          isBusy={isBusy}
          onPress={() =>
            update()
              .catch(toastProblem)
              .finally(() => setBusy(false))
          }
        />
        <Button kind="quiet" label="Options" onPress={() => go('CalendarOptions', { id })} />
      </Columns>
      {isReplacing && <NewAddressSheet feedId={id} onClose={() => setReplacing(false)} />}
    </>
  );
}

export function FeedCard({ feed }: { feed: CalendarFeed }): ReactNode {
  const { me } = useHousehold();
  const dates = useDates();
  const remove = useRemoveFeed();
  const isMine = feed.ownerId === me.id;
  const audience = useAudience()(feed);
  return (
    <Card>
      <Inline gap="md">
        <IconTile name={feed.kind === 'file' ? 'document-text' : 'logo-google'} hue={useLook().hueOf(feed.colour)} />
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} type="strong" lines={2}>
            {feed.name}
          </Text>
          <Facts
            lines={3}
            facts={[audience, `${feed.kind === 'file' ? 'imported' : 'updated'} ${dates.ago(feed.refreshedAt)}`]}
          />
        </View>
        {feed.problem ? (
          <Icon name="warning" tone="warning" size={22} label="Not refreshing" />
        ) : (
          <Icon name="checkmark-circle" tone="good" size={24} label="Working" />
        )}
      </Inline>
      {isMine ? (
        <>
          <ImportResult feed={feed} />
          <OwnerButtons feed={feed} />
        </>
      ) : (
        <>
          {feed.problem && (
            <Callout
              kind="warning"
              lead="It isn’t refreshing."
              text="Whoever shared it can see why. Its events are still here."
            />
          )}
          {me.role === 'admin' && <Button kind="quiet" label="Remove calendar" onPress={() => remove(feed)} />}
        </>
      )}
    </Card>
  );
}
