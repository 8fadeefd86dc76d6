import {isPayCode, PAY_CODE_LENGTH} from '@vms/core/payCode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSheet from '../../../Components/FormSheet';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {holdCode} from '../../../service/sale';

export default function TypeCodeSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {code: ''},
    check: ({code}) =>
      isPayCode(code)
        ? undefined
        : {code: t('scan.code_shape', {length: PAY_CODE_LENGTH})},
    onSubmit: ({code}) => holdCode(code),
  });

  return (
    <FormSheet
      form={form}
      title={t('scan.type_code')}
      subtitle={t('scan.type_code_text')}
      dirty={form.dirty && !form.failure}
      submit={{label: t('scan.check_code')}}
      onClose={onClose}>
      <TextField
        form={form}
        name="code"
        label={t('scan.code')}
        placeholder={t('scan.code_placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
