import type {ReactElement} from 'react';
import Notice from './Notice';

/** Why the last submit failed, when no single field is to blame. Put it above the button. */
export default function FormFailure({
  form,
}: {
  form: {failure?: string};
}): ReactElement | null {
  return form.failure ? <Notice tone="danger" text={form.failure} /> : null;
}
