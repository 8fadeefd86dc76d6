import {
  useFormik,
  type FormikErrors,
  type FormikProps,
  type FormikValues,
} from 'formik';
import {useEffect, useRef} from 'react';
import {readForm, type FormRules} from '../lib/readForm';
import {errorMessage, refusalOf} from '../service/apiError';
import {haptics} from '../service/haptics';
import {toast} from '../service/toast';

interface Options<Values, Body> extends FormRules<Values, Body> {
  initialValues: Values;
  /** What it throws is shown beside the field that the server names, or by `FormFailure`. */
  onSubmit(body: Body, values: Values): unknown;
  /** The field that a refusal belongs to, by its code. */
  refusalFields?: Record<string, keyof Values & string>;
}

export type Form<Values> = Omit<FormikProps<Values>, 'status'> & {
  /** Why the last submit failed, when no single field is to blame. */
  failure?: string;
  /** Safe to press twice. */
  submit(): void;
  /** Like `isSubmitting`, but true from the instant of the press, before any render. */
  isSaving(): boolean;
};

/** Formik, checked by the same joi schema as the server. */
export function useForm<Values extends FormikValues, Body = Values>(
  options: Options<Values, Body>,
): Form<Values> {
  const submitting = useRef(false);
  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    // Checking on blur would wipe a refusal from a field that has not changed.
    validateOnBlur: false,
    validate: values =>
      readForm(values, options).errors as FormikErrors<Values>,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await options.onSubmit(readForm(values, options).body, values);
      } catch (error) {
        // The form may have been closed while it waited.
        if (!onScreen.current) return toast.error(errorMessage(error));
        haptics.error();
        const refusal = refusalOf(error);
        const field =
          refusal && (options.refusalFields?.[refusal.code] ?? refusal.field);
        if (field && field in values)
          helpers.setFieldError(field, errorMessage(error));
        else helpers.setStatus(errorMessage(error));
      }
    },
  });

  function submit(): void {
    if (submitting.current) return;
    submitting.current = true;
    void formik.submitForm().finally(() => (submitting.current = false));
  }

  return {
    ...formik,
    failure: formik.status,
    submit,
    isSaving: () => submitting.current,
  };
}

/** A field's message, once there has been a try at submitting or the field is marked touched. */
export function fieldError<Values>(
  form: Form<Values>,
  name: keyof Values,
): string | undefined {
  const error = form.errors[name];
  const shown = form.submitCount > 0 || form.touched[name];
  return shown && typeof error === 'string' ? error : undefined;
}
