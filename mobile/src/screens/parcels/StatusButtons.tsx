import { parcelActions } from '@porchlight/domain/parcels/actions';
import { isExpected } from '@porchlight/domain/parcels/listing';
import type { Parcel } from '@porchlight/domain/parcels/parcel';
import { STAGE_NAMES, stageOf, STAGES, type Stage } from '@porchlight/domain/parcels/stages';
import { isoInstant } from '@porchlight/domain/time/moments';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Columns } from '../../components/layout';
import { ChoiceRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAct } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useLook } from '../../theme/look';
import { STAGE_MARKS } from './stageMarks';

export function StatusButtons({ parcel }: { parcel: Parcel }): ReactNode {
  const act = useAct();
  const { clock } = useDevice();
  const { hues } = useLook();
  const [isChoosing, setChoosing] = useState(false);

  function choose(status: Stage): Promise<unknown> {
    setChoosing(false);
    return act(parcelActions.setStatus, parcel.id, { status, at: isoInstant(clock.now()) });
  }

  return (
    <>
      <Columns gap="sm" least={140}>
        {isExpected(parcel) && (
          <Button label={parcel.readyToCollect ? 'Collected' : 'It’s arrived'} onPress={() => choose('delivered')} />
        )}
        <Button kind="quiet" label="Set status" onPress={() => setChoosing(true)} />
      </Columns>
      {isChoosing && (
        <Sheet title="Set status" onClose={() => setChoosing(false)}>
          <Text tone="soft">It goes on the timeline, and the others are told.</Text>
          <Rows>
            {STAGES.map((stage) => (
              <ChoiceRow
                key={stage}
                leading={<IconTile name={STAGE_MARKS[stage].icon} hue={hues[STAGE_MARKS[stage].hue]} size={34} />}
                title={STAGE_NAMES[stage]}
                isChosen={stage === stageOf(parcel)}
                onPress={() => choose(stage)}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
