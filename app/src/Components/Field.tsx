import type {ReactElement, ReactNode} from 'react';
import Column from './Column';
import Text from './Text';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export default function Field({
  label,
  hint,
  error,
  children,
}: Props): ReactElement {
  return (
    <Column gap={6}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="meta" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta">{hint}</Text>
      ) : null}
    </Column>
  );
}
