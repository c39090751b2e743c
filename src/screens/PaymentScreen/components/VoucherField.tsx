import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AddressClass} from '@/api/generated/schema';
import {TextField} from '@/components/form/TextField';
import {IconButton} from '@/components/IconButton';
import {Typography} from '@/components/Typography';
import {VOUCHER_CODE_LENGTH} from '@/domain/inputRules';
import {useInputRules} from '@/hooks/useInputRules';
import {useServices} from '@/services';
import {spacing} from '@/theme';

interface VoucherFieldProps {
  addressClass: AddressClass;
  onSubmit?: () => void;
}

export function VoucherField({
  addressClass,
  onSubmit,
}: VoucherFieldProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const {setValue} = useFormContext();
  const rules = useInputRules();

  async function pasteCode(): Promise<void> {
    const text = await clipboard.readText();
    setValue('voucherCode', text.trim(), {shouldValidate: true});
  }

  return (
    <View style={styles.field}>
      <TextField
        isCode
        name="voucherCode"
        label={t('payment.voucherCode')}
        placeholder={t('payment.voucherPlaceholder')}
        rule={rules.voucherCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon="clipboardPaste"
            color="textSecondary"
            label={t('payment.pasteVoucher')}
            onPress={pasteCode}
          />
        }
      />
      <Typography variant="secondary" color="textSecondary">
        {t('payment.voucherHelp', {addressClass, length: VOUCHER_CODE_LENGTH})}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: spacing.sm}});
