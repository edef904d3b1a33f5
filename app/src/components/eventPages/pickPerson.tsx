import { t } from 'i18next';
import type { ReactNode } from 'react';
import { openSheet } from '../../stores/sheets';
import { Avatar, GlyphDisc } from '../kit/Avatar';
import { FieldButton } from '../kit/FieldButton';
import { FieldFrame, type FieldProps } from '../kit/FieldFrame';
import { ListRow } from '../kit/ListRow';
import type { Participant } from './people';

/** `status` is the answer to the event, where the choice is about one. */
type Pickable = Pick<Participant, 'id' | 'name' | 'photoUrl' | 'mine'> & Partial<Pick<Participant, 'status'>>;

/** My own people come first. `nobody` adds a row that clears the choice. */
function openPeopleSheet(
  title: string,
  people: Pickable[],
  onPick: (memberId: string) => void,
  nobody?: { label: string; onPick(): void },
): void {
  const ordered = [...people].sort((a, b) => Number(b.mine) - Number(a.mine));
  openSheet(title, (close) => (
    <>
      {nobody && (
        <ListRow
          title={nobody.label}
          leading={<GlyphDisc icon="minus-circle-outline" size={40} />}
          onPress={() => {
            close();
            nobody.onPick();
          }}
        />
      )}
      {ordered.map(({ id, name, photoUrl, status }) => (
        <ListRow
          key={id}
          title={name}
          subline={status === undefined ? null : t(`answers.group.${status ?? 'none'}`)}
          leading={<Avatar name={name} url={photoUrl} />}
          onPress={() => {
            close();
            onPick(id);
          }}
        />
      ))}
    </>
  ));
}

/** Asks in a sheet, unless there is just one to choose and that one is mine. */
export function pickPerson(title: string, people: Pickable[], onPick: (memberId: string) => void): void {
  const [first] = people;
  if (people.length === 1 && first?.mine) onPick(first.id);
  else openPeopleSheet(title, people, onPick);
}

interface PersonFieldProps extends FieldProps<string | null> {
  people: Pickable[];
  /** With this text, the field may stay empty. */
  nobody?: string;
}

export function PersonField({
  label,
  value,
  onChange,
  error,
  hint,
  people,
  nobody,
}: PersonFieldProps): ReactNode {
  const clear = nobody ? { label: nobody, onPick: () => onChange(null) } : undefined;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        icon="chevron-down"
        text={value === null ? '' : (people.find(({ id }) => id === value)?.name ?? t('common.formerMember'))}
        placeholder={nobody ?? t('common.choose')}
        invalid={Boolean(error)}
        onPress={() => openPeopleSheet(label, people, onChange, clear)}
      />
    </FieldFrame>
  );
}
