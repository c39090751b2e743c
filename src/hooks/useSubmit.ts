import {useRef} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {ApiError} from '@/api/ApiError';

import {useErrorMessage} from './useErrorMessage';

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
  const isRunning = useRef(false);

  function findField(error: unknown): Path<Values> | undefined {
    if (!(error instanceof ApiError)) {
      return undefined;
    }
    const [name = ''] = Object.keys(error.fields);
    return name in form.getValues()
      ? (name as Path<Values>)
      : fieldsByErrorCode[error.code];
  }

  return async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    Keyboard.dismiss();
    try {
      await form.handleSubmit(values => onValid(values))();
    } catch (error) {
      form.setError(
        findField(error) ?? 'root',
        {message: getErrorMessage(error)},
        {shouldFocus: true},
      );
    } finally {
      isRunning.current = false;
    }
  };
}
