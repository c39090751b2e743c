import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {ApiError} from '@/api/ApiError';

import {useErrorMessage} from './useErrorMessage';
import {useExclusiveAction} from './useExclusiveAction';

/**
 * Returns the submit handler of `form`. It ignores presses while `onValid`
 * runs. If `onValid` rejects, the message goes beside the field that the
 * registry names or that `fieldsByErrorCode` selects, else to `errors.root`.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => Promise<void> | void,
  fieldsByErrorCode: Record<string, Path<Values>> = {},
): () => Promise<void> {
  const getErrorMessage = useErrorMessage();

  function findField(error: unknown): Path<Values> | undefined {
    if (!(error instanceof ApiError)) {
      return undefined;
    }
    const [name = ''] = Object.keys(error.fields);
    return name in form.getValues()
      ? (name as Path<Values>)
      : fieldsByErrorCode[error.code];
  }

  return useExclusiveAction(async () => {
    Keyboard.dismiss();
    try {
      await form.handleSubmit(values => onValid(values))();
    } catch (error) {
      form.setError(
        findField(error) ?? 'root',
        {message: getErrorMessage(error)},
        {shouldFocus: true},
      );
    }
  });
}
