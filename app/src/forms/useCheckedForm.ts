import type { Checked, FieldFaults } from '@attendance/core/contract';
import { useForm, useStore } from '@tanstack/react-form';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { refusalOf } from '../api/failure';
import { rememberOpIds, type WithOpId } from '../api/opIds';
import { describeFailure, describeFault } from '../i18n/failures';
import { refresh } from '../queries/queryClient';
import { changesSince } from './changesSince';

export interface Submission<Values, Input> {
  values: Values;
  /** What the server may hold: the default values, and each try that failed, since only its reply may be lost. */
  earlier: (Input | undefined)[];
  /** For an edit, which must leave alone what someone else changed while the form was open. */
  changes: Partial<Input>;
  /** For a request that creates something. */
  withOpId: WithOpId;
}

interface FormSetup<Values, Input, Result> {
  /** When these change, as when someone else edits the same thing, the fields that were not touched follow. */
  defaultValues: Values;
  /** Turns what was typed into the request, with `checkInput` and the contract's schema. */
  check(values: Values): Checked<Input>;
  /** Resolves with null when the user backed out of a question, which leaves the form as it is. */
  save(input: Input, submission: Submission<Values, Input>): Promise<Result | null>;
  onSaved?(result: Result): void;
  /** The form's field for a field of the request, where their names differ. */
  fieldNames?: Record<string, keyof Values & string>;
}

export interface CheckedForm<Values> {
  values: Values;
  change(changes: Partial<Values>): void;
  /** The props for a field of the kit. */
  bind<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; onChange(value: Values[Name]): void; error: string | null };
  /** For a nested field, such as `children.0.name`. */
  errorAt(path: string): string | null;
  /** Why the last try failed, to show beside the save button. */
  failure: string | null;
  submit(): void;
  saving: boolean;
  edited: boolean;
  /** True from a successful save to the next change. */
  isSaved(): boolean;
}

/** A form that is checked by the server's own schema, and shows the server's faults beside the same fields. */
export function useCheckedForm<Values extends object, Input extends object, Result>(
  setup: FormSetup<Values, Input, Result>,
): CheckedForm<Values> {
  const { defaultValues } = setup;
  const [firstValues] = useState(defaultValues);
  const [withOpId] = useState(rememberOpIds);
  const [faults, setFaults] = useState<FieldFaults>({});
  const [failure, setFailure] = useState<string | null>(null);
  const saved = useRef(false);
  const touched = useRef(new Set<string>());
  const failedTries = useRef<Input[]>([]);

  const showFaults = (found: FieldFaults): void => {
    const named = Object.entries(found).map(
      ([field, fault]) => [setup.fieldNames?.[field] ?? field, fault] as const,
    );
    const homeless = named.find(([field]) => !((field.split('.')[0] ?? '') in defaultValues));
    setFaults(Object.fromEntries(named));
    setFailure(homeless ? describeFault(homeless[1]) : t('common.checkFields'));
  };

  const form = useForm({
    defaultValues: firstValues,
    onSubmit: async ({ value: values }) => {
      const checked = setup.check(values);
      if (checked.faults) return showFaults(checked.faults);
      setFailure(null);
      try {
        const earlier = [setup.check(defaultValues).value, ...failedTries.current];
        const changes = changesSince(earlier, checked.value);
        const result = await setup.save(checked.value, { values, earlier, changes, withOpId });
        if (result === null) return;
        saved.current = true;
        void refresh();
        setup.onSaved?.(result);
      } catch (error) {
        failedTries.current.push(checked.value);
        const fields = refusalOf(error)?.fields;
        if (fields) showFaults(fields);
        else setFailure(describeFailure(error));
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const saving = useStore(form.store, (state) => state.isSubmitting);

  const defaultsJson = JSON.stringify(defaultValues);
  useEffect(() => {
    const news = changesSince([form.state.values], JSON.parse(defaultsJson) as Values);
    for (const [name, value] of Object.entries(news))
      if (!touched.current.has(name)) form.setFieldValue(name as never, value as never);
  }, [form, defaultsJson]);

  const change = (changes: Partial<Values>): void => {
    for (const [name, value] of Object.entries(changes)) {
      touched.current.add(name);
      form.setFieldValue(name as never, value as never);
    }
    saved.current = false;
    // A fault between two fields may be mended in either, so all are checked again.
    const stillFaulty = Object.keys(faults).length > 0 && setup.check({ ...values, ...changes }).faults;
    if (stillFaulty) return showFaults(stillFaulty);
    setFaults({});
    setFailure(null);
  };
  const errorAt = (path: string): string | null => (faults[path] ? describeFault(faults[path]) : null);

  return {
    values,
    change,
    bind: (name) => ({
      value: values[name],
      onChange: (value) => change({ [name]: value } as unknown as Partial<Values>),
      error: errorAt(name),
    }),
    errorAt,
    failure,
    submit: () => void (form.state.isSubmitting || form.handleSubmit()),
    saving,
    edited: JSON.stringify(values) !== defaultsJson,
    isSaved: () => saved.current,
  };
}
