import type {ReactElement} from 'react';

import {Typography} from '@/components/Typography';

interface FieldLabelProps {
  label: string;
  note?: string;
}

export function FieldLabel({label, note}: FieldLabelProps): ReactElement {
  return (
    <Typography variant="label" color="textStrong">
      {label}
      {note && (
        <Typography variant="secondary" color="textSecondary">
          {` · ${note}`}
        </Typography>
      )}
    </Typography>
  );
}
