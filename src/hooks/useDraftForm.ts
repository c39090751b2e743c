import {useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {type DefaultValues, useForm, type UseFormReturn} from 'react-hook-form';

import {type Draft, updateDraftAtom} from '@/atoms/draft';

/** A form over some fields of the draft. Each change is saved at once. */
export function useDraftForm<Values extends Partial<Draft>>(
  initialValues: Values,
): UseFormReturn<Values> {
  const updateDraft = useSetAtom(updateDraftAtom);
  const form = useForm({defaultValues: initialValues as DefaultValues<Values>});
  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => updateDraft(values),
      }),
    [form, updateDraft],
  );
  return form;
}
