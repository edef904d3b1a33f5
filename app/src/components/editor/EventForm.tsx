import type { EventDetail } from '@attendance/core/contract';
import { MINUTE_MS } from '@attendance/core/rules';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createEvent } from '../../api/events';
import { FormPage } from '../../forms/FormPage';
import { type Submission, useCheckedForm } from '../../forms/useCheckedForm';
import { useTeam } from '../../hooks/useTeam';
import { useWriteBlock } from '../../hooks/useWriteBlock';
import { useByClock } from '../../stores/clock';
import { showToast, type Toast } from '../../stores/toasts';
import { DeadlineFields } from './DeadlineFields';
import { changedFields, checkDraft, DRAFT_FIELDS, type DraftRequest } from './draftRequests';
import { canRepeat, type EventDraft } from './eventDraft';
import { saveChanges, saveSeries } from './eventWrites';
import { RepeatFields } from './RepeatFields';
import { WhatFields } from './WhatFields';
import { WhenFields } from './WhenFields';

interface EventFormProps {
  title: string;
  /** Read once, when the form opens. */
  draft: EventDraft;
  /** Left out, the form creates one. */
  event?: EventDetail;
  /** Below the fields. */
  children?: ReactNode;
}

export function EventForm({ title, draft, event, children }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const [original] = useState(draft);
  const now = useByClock((millis) => Math.ceil(millis / MINUTE_MS) * MINUTE_MS);
  const context = { team, now, original: event && original };

  const save = async (
    request: DraftRequest,
    { values, earlier, withOpId }: Submission<EventDraft, DraftRequest>,
  ): Promise<Toast | null> => {
    if ('series' in request) return saveSeries(team.id, withOpId(request.series));
    if (event) {
      const patch = changedFields(request.event, earlier);
      return saveChanges(event, patch, values.startDay !== original.startDay);
    }
    await createEvent(team.id, withOpId(request.event));
    return { text: t('editor.created', { count: 1 }) };
  };
  const form = useCheckedForm({
    defaultValues: original,
    fieldNames: DRAFT_FIELDS,
    check: (values) => checkDraft(values, context),
    save,
    onSaved(toast) {
      showToast(toast);
      navigation.goBack();
    },
  });

  const createLabel = t(form.values.repeats ? 'editor.createSeries' : 'editor.create');
  return (
    <FormPage
      title={title}
      form={form}
      saveLabel={event ? undefined : createLabel}
      blockedBy={useWriteBlock(team)}
    >
      <WhatFields form={form} />
      <WhenFields form={form} context={context} />
      {!event && canRepeat(form.values.type) && <RepeatFields form={form} context={context} />}
      <DeadlineFields form={form} context={context} />
      {children}
    </FormPage>
  );
}
