import { EVENT_TYPES, type EventType } from '@attendance/core/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '../../forms/useCheckedForm';
import { ChoiceField } from '../kit/Chips';
import { Field } from '../kit/Field';
import { Panel } from '../kit/Panel';
import { EVENT_ICONS } from '../schedule/eventIcons';
import { type EventDraft, withType } from './eventDraft';

export function WhatFields({ form }: { form: CheckedForm<EventDraft> }): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  return (
    <Panel>
      <ChoiceField<EventType>
        label={t('editor.type')}
        choices={EVENT_TYPES.map((value) => ({
          value,
          label: t(`schedule.types.${value}`),
          icon: EVENT_ICONS[value],
        }))}
        value={values.type}
        onChange={(type) => form.change(withType(values, type))}
      />
      <Field label={t('editor.title')} selectTextOnFocus {...form.bind('title')} />
      {values.type === 'match' && (
        <>
          <Field label={t('editor.opponent')} autoCapitalize="words" {...form.bind('opponent')} />
          <ChoiceField<EventDraft['homeAway']>
            label={t('editor.venue')}
            choices={[
              { value: 'home', label: t('editor.home'), icon: 'home-variant-outline' },
              { value: 'away', label: t('editor.away'), icon: 'bus' },
            ]}
            {...form.bind('homeAway')}
          />
        </>
      )}
      <Field label={t('editor.place')} selectTextOnFocus {...form.bind('place')} />
    </Panel>
  );
}
