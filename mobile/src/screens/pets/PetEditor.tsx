import { fold, shorten } from '@porchlight/domain/core/text';
import { petActions } from '@porchlight/domain/pets/actions';
import { pets, type Pet } from '@porchlight/domain/pets/pet';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Chip, ChipStrip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Stack } from '../../components/layout';
import { OnceAllowed } from '../../components/OnceAllowed';
import { OverRecordPage } from '../../components/OverRecordPage';
import { PhotoPicker } from '../../components/PhotoPicker';
import { photoEdit, usePhotoEditing, type PhotoChoice } from '../../photos/usePhotoEditing';
import { useAct, useSubmit } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';
import { PetPage } from './PetPage';
import { PetPortrait } from './PetPortrait';
import { PetsPage } from './PetsPage';

const USUAL_SPECIES = ['Dog', 'Cat', 'Rabbit', 'Hamster', 'Guinea pig', 'Bird', 'Fish', 'Tortoise'];

function PetEditor({ pet }: { pet?: Pet }): ReactNode {
  const [submit, act] = [useSubmit(), useAct()];
  const { pickPhoto, queuePhoto } = usePhotoEditing(pets);
  const form = useForm(
    {
      name: pet?.name ?? '',
      species: pet?.species ?? '',
      birthDate: pet?.birthDate ?? null,
      photo: undefined as PhotoChoice,
    },
    async ({ photo, ...values }, { photo: _photo, ...changes }) => {
      const saved = await (pet
        ? submit(petActions.edit, pet.id, { ...changes, ...photoEdit(photo) })
        : submit(petActions.create, values));
      await queuePhoto(saved, photo);
    },
  );

  async function remove({ id, name }: Pet): Promise<unknown> {
    const message = 'Their photo, vaccines and weights will go too, for everyone.';
    return (await confirmFirst(`Delete ${shorten(name, 40)}?`, message, 'Delete')) && act(petActions.delete, id);
  }

  return (
    <EditorPage
      title={pet ? 'Edit pet' : 'New pet'}
      form={form}
      exits={[pet && { label: 'Delete pet', run: () => remove(pet) }]}
    >
      <PhotoPicker of={pet} onPick={pickPhoto} {...form.bind('photo')}>
        <PetPortrait of={pet} choice={form.values.photo} size={104} />
      </PhotoPicker>
      <Field label="Name" autoCapitalize="words" autoFocus={!pet} {...form.bind('name')} />
      <Stack gap="sm">
        <Field label="Species" {...form.bind('species')} />
        <ChipStrip>
          {USUAL_SPECIES.map((species) => (
            <Chip
              key={species}
              role="radio"
              label={species}
              isChosen={fold(species) === fold(form.values.species)}
              onPress={() => form.set({ species })}
            />
          ))}
        </ChipStrip>
      </Stack>
      <DateField
        label="Birth date"
        placeholder="Not known"
        {...form.bind('birthDate')}
        onClear={() => form.set({ birthDate: null })}
      />
    </EditorPage>
  );
}

export function NewPetPage(): ReactNode {
  return (
    <OnceAllowed isAllowed={useHousehold().me.role === 'admin'} otherwise={<PetsPage />}>
      <PetEditor />
    </OnceAllowed>
  );
}

export function EditPetPage({ id }: { id: string }): ReactNode {
  return (
    <OnceAllowed isAllowed={useHousehold().me.role === 'admin'} otherwise={<PetPage id={id} />}>
      <OverRecordPage collection={pets} id={id} list="Pets">
        {(pet) => <PetEditor pet={pet} />}
      </OverRecordPage>
    </OnceAllowed>
  );
}
