import { cardActions } from '@porchlight/domain/cards/actions';
import { cardFields, loyaltyCards, type LoyaltyCard } from '@porchlight/domain/cards/card';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { EditorPage } from '../../components/EditorPage';
import { OverRecordPage } from '../../components/OverRecordPage';
import { useAct, useSubmit } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';
import { CardFields } from './CardFields';

function CardEditor({ card }: { card: LoyaltyCard }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const { me } = useHousehold();
  const form = useForm(cardFields.parse(card), (_values, changes) => submit(cardActions.edit, card.id, changes));

  async function remove(): Promise<boolean> {
    const loss = `“${card.store}” will go${card.shared ? ' for everyone' : ''}. You would need the card to add it again.`;
    return (
      (await confirmFirst('Delete this card?', loss, 'Delete')) && (await act(cardActions.delete, card.id)) === null
    );
  }

  return (
    <EditorPage title="Edit card" form={form} exits={[{ label: 'Delete card', run: remove }]}>
      <CardFields form={form} known={card} isOwn={card.ownerId === me.id} />
    </EditorPage>
  );
}

export function EditCardPage({ id }: { id: string }): ReactNode {
  return (
    <OverRecordPage collection={loyaltyCards} id={id} list="Cards">
      {(card) => <CardEditor card={card} />}
    </OverRecordPage>
  );
}
