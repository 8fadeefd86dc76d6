import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Form} from '../hooks/useForm';
import Button, {type ButtonProps} from './Button';
import FormFailure from './FormFailure';
import Sheet, {type SheetProps} from './Sheet';

interface Props<Values> extends SheetProps {
  form: Form<Values>;
  /** Changes the Save button. */
  submit?: Partial<ButtonProps>;
  /** Below that button. */
  footer?: ReactNode;
}

/** A sheet with a form's fields, its failure and its button. */
export default function FormSheet<Values>({
  form,
  submit,
  footer,
  children,
  ...sheet
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet dirty={form.dirty} {...sheet}>
      {children}
      <FormFailure form={form} />
      <Button
        busy={form.isSubmitting}
        onPress={form.submit}
        {...submit}
        label={submit?.label ?? t('common.save')}
      />
      {footer}
    </Sheet>
  );
}
