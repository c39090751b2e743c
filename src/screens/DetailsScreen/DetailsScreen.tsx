import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlans} from '@/api/lookups';
import {type Draft, updateDraftAtom} from '@/atoms/draft';
import {Button} from '@/components/Button';
import {AddressFields} from '@/components/form/AddressFields';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {StepBar} from '@/components/layout/StepBar';
import {pickDetails} from '@/domain/address';
import {useDraftForm} from '@/hooks/useDraftForm';
import {useSubmit} from '@/hooks/useSubmit';
import type {ScreenProps} from '@/navigation/routes';

import {ClassField} from './components/ClassField';

export function DetailsScreen({
  navigation,
  draft,
}: ScreenProps<'Details'> & {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const plansQuery = usePlans();
  const updateDraft = useSetAtom(updateDraftAtom);
  const form = useDraftForm(pickDetails(draft));
  const submitForm = useSubmit(form, () => navigation.navigate('Payment'));

  return (
    <Screen>
      <StepBar title={t('details.title')} step={2} />
      <Content>
        <FormProvider {...form}>
          <AddressFields>
            <ClassField
              plansQuery={plansQuery}
              country={draft.country}
              value={draft.addressClass}
              onChange={addressClass => updateDraft({addressClass})}
            />
          </AddressFields>
        </FormProvider>
      </Content>
      <Footer hasDivider>
        <Button
          label={t('details.continue')}
          isDisabled={!plansQuery.data}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
}
