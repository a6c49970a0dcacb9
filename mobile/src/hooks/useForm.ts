import { useRef, useState } from 'react';
import type * as z from 'zod';
import { ApiError, messageOf } from '@/lib/api-error';
import { useFormDraft } from './useFormDraft';

/** Messages by field name. A nested field is under its path, `event.place`, and under `event`. */
export type FormErrors = Record<string, string | undefined>;

interface FormOptions<Values> {
  /** A name under which what is typed is stored until it has been submitted. */
  draft?: string;
  /** Builds what the schema checks, when that is not the values as they are. */
  toInput?: (values: Values) => unknown;
}

type TextName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

export interface Form<Values, Parsed> {
  values: Values;
  errors: FormErrors;
  /** A failure that belongs to no field. */
  formError: string | undefined;
  submitting: boolean;
  /** Something has been changed since the form opened, was submitted or was reset. */
  dirty: boolean;
  set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  /** Props for a `Field`. */
  field: (name: TextName<Values>) => {
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
  };
  /** Makes a press handler that validates, runs `action` and shows what it throws. */
  submit: (action: (parsed: Parsed) => unknown) => () => Promise<void>;
  /** Goes back to the initial values and removes the draft. */
  reset: () => void;
}

function byField(messages: [path: string, message: string][]): FormErrors {
  const errors: FormErrors = {};
  for (const [path, message] of messages) {
    errors[path] ??= message;
    errors[path.split('.')[0]!] ??= message;
  }
  return errors;
}

/** A form checked by the same contract schema as the server uses. */
export function useForm<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  initial: Values,
  { draft, toInput = values => values }: FormOptions<Values> = {}
): Form<Values, z.output<Schema>> {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [submitted, setSubmitted] = useState(edits);
  const [errors, setErrors] = useState<FormErrors>({});
  const [formError, setFormError] = useState<string>();
  const [submitting, setSubmitting] = useState(false);
  const busy = useRef(false);
  const forgetDraft = useFormDraft(draft, edits, stored =>
    setEdits(now => ({ ...stored, ...now }))
  );
  const values = { ...initial, ...edits };

  function show(found: FormErrors, summary: string | undefined): void {
    setErrors(found);
    setFormError(Object.keys(found).some(name => name in values) ? undefined : summary);
  }

  const set: Form<Values, unknown>['set'] = (name, value) => {
    setEdits(now => ({ ...now, [name]: value }));
    setErrors(now =>
      Object.fromEntries(Object.entries(now).filter(([path]) => path.split('.')[0] !== name))
    );
  };

  async function run(action: (parsed: z.output<Schema>) => unknown): Promise<void> {
    if (busy.current) return;
    const { data, error } = schema.safeParse(toInput(values));
    const issues = error?.issues ?? [];
    show(byField(issues.map(({ path, message }) => [path.join('.'), message])), issues[0]?.message);
    if (error) return;
    busy.current = true;
    setSubmitting(true);
    try {
      await action(data);
      forgetDraft();
      setSubmitted(edits);
    } catch (failure) {
      const fields = failure instanceof ApiError ? failure.fields : {};
      show(byField(Object.entries(fields)), messageOf(failure));
    } finally {
      busy.current = false;
      setSubmitting(false);
    }
  }

  return {
    values,
    errors,
    formError,
    submitting,
    dirty: edits !== submitted && Object.keys(edits).length > 0,
    set,
    field: name => ({
      value: values[name] as string,
      onChangeText: text => set(name, text as Values[typeof name]),
      error: errors[name],
    }),
    submit: action => () => run(action),
    reset: () => {
      setEdits({});
      show({}, undefined);
      forgetDraft();
    },
  };
}
