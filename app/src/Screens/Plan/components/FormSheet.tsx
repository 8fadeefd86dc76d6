import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import FormFailure from '../../../Components/FormFailure';
import Sheet from '../../../Components/Sheet';
import type {Form} from '../../../hooks/useForm';

interface Props<Values> {
  title: string;
  subtitle?: string;
  form: Form<Values>;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

export default function FormSheet<Values>({
  form,
  submitLabel,
  children,
  ...sheet
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet dirty={form.dirty} {...sheet}>
      {children}
      <FormFailure form={form} />
      <Button
        label={submitLabel ?? t('common.save')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
}
