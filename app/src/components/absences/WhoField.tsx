import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../hooks/useTeam';
import type { TeamPerson } from '../../queries/myPeople';
import { ActionButton } from '../kit/ActionButton';
import { MultiChoiceField } from '../kit/Chips';
import type { FieldProps } from '../kit/FieldFrame';
import { Column } from '../kit/Layout';
import { pickPerson } from '../eventPages/pickPerson';

/** The team's name is added only where the people come from several. */
export function personLabel({ team, member }: TeamPerson, among: TeamPerson[]): string {
  return among.some((other) => other.team.id !== team.id) ? `${member.name} (${team.name})` : member.name;
}

export function WhoField({ people, ...field }: FieldProps<string[]> & { people: TeamPerson[] }): ReactNode {
  const { t } = useTranslation();
  const team = useTeam();
  const [preset] = useState(field.value);
  const offered = people.filter(({ member }) => member.mine || field.value.includes(member.id));
  const others = people.filter((person) => person.team.id === team.id && !offered.includes(person));

  // A coach who picks a player does not mean themself as well.
  const add = (memberId: string): void =>
    field.onChange([...(field.value === preset ? [] : field.value), memberId]);
  const pickOther = (): void =>
    pickPerson(
      t('absences.who'),
      others.map(({ member }) => member),
      add,
    );

  return (
    <Column gap={4}>
      <MultiChoiceField
        {...field}
        choices={offered.map((person) => ({ value: person.member.id, label: personLabel(person, offered) }))}
      />
      {others.length > 0 && (
        <ActionButton
          kind="link"
          icon="account-plus-outline"
          label={t('absences.someoneElse')}
          onPress={pickOther}
        />
      )}
    </Column>
  );
}
