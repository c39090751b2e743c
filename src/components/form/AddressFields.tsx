import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_LENGTHS} from '@/domain/inputRules';
import {useInputRules} from '@/hooks/useInputRules';

import {PlaceTypeField} from './PlaceTypeField';
import {TextField} from './TextField';

/** The editable fields. `children` go between the public and the private ones. */
export function AddressFields({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const rules = useInputRules();
  return (
    <>
      <TextField
        name="label"
        label={t('fields.label')}
        note={t('fields.labelNote')}
        placeholder={t('fields.labelPlaceholder')}
        rule={rules.label}
        characterLimit={MAX_LENGTHS.label}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <PlaceTypeField />
      {children}
      <TextField
        name="description"
        label={t('fields.description')}
        note={t('fields.privateNote')}
        placeholder={t('fields.descriptionPlaceholder')}
        rule={rules.description}
        multiline
      />
      <TextField
        name="contactName"
        label={t('fields.contactName')}
        note={t('fields.privateNote')}
        placeholder={t('fields.contactNamePlaceholder')}
        rule={rules.contactName}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
