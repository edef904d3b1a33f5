import type { JoinInput, PersonInput } from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../forms/useCheckedForm';
import { BirthdayField } from '../account/BirthdayField';
import { ActionButton } from '../kit/ActionButton';
import { CheckField } from '../kit/CheckField';
import { Field } from '../kit/Field';
import { FieldFrame } from '../kit/FieldFrame';
import { Panel } from '../kit/Panel';
import { SectionTitle } from '../kit/SectionTitle';

export interface JoinValues extends Required<JoinInput> {
  /** Unticking keeps what was typed. */
  withChildren: boolean;
}

export const BLANK_CHILD: PersonInput = { name: '', birthday: '' };

interface ChildFieldsProps {
  form: CheckedForm<JoinValues>;
  child: PersonInput;
  index: number;
}

function ChildFields({ form, child, index }: ChildFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { children } = form.values;
  const number = index + 1;
  const change = (changes: Partial<PersonInput>): void =>
    form.change({ children: children.map((other, at) => (at === index ? { ...other, ...changes } : other)) });
  return (
    <Panel gap={16}>
      <Field
        label={index === 0 ? t('join.childName') : t('join.nthChildName', { number })}
        value={child.name}
        onChange={(name) => change({ name })}
        error={form.errorAt(`children.${index}.name`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthdayField
        label={index === 0 ? t('join.childBirthday') : t('join.nthChildBirthday', { number })}
        likelyAge={10}
        value={child.birthday}
        onChange={(birthday) => change({ birthday })}
        error={form.errorAt(`children.${index}.birthday`)}
      />
      {children.length > 1 && (
        <ActionButton
          kind="link"
          icon="minus-circle-outline"
          label={t('join.removeChild', { number })}
          onPress={() => form.change({ children: children.filter((_, at) => at !== index) })}
        />
      )}
    </Panel>
  );
}

export function WhoJoins({ form }: { form: CheckedForm<JoinValues> }): ReactNode {
  const { t } = useTranslation();
  const { withChildren, children } = form.values;
  return (
    <>
      <SectionTitle title={t('join.who')} />
      <Panel>
        <FieldFrame
          error={form.errorAt('myself') ?? form.errorAt('children')}
          hint={withChildren ? t('join.childHint') : undefined}
        >
          <CheckField label={t('join.myself')} {...form.bind('myself')} error={null} />
          <CheckField label={t('join.myChild')} {...form.bind('withChildren')} />
        </FieldFrame>
      </Panel>
      {withChildren &&
        children.map((child, index) => <ChildFields key={index} form={form} child={child} index={index} />)}
      {withChildren && children.length < LIMITS.childrenPerJoin && (
        <ActionButton
          kind="link"
          icon="plus"
          label={t('join.addChild')}
          onPress={() => form.change({ children: [...children, BLANK_CHILD] })}
        />
      )}
    </>
  );
}
