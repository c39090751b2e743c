import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';

import {Notice} from '@/components/Notice';

/** Shows a failed submission that belongs to no single field. */
export function FormError(): ReactElement | null {
  const message = useFormState().errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
