import {Children, type ReactElement, type ReactNode} from 'react';
import Column from '../../../Components/Column';
import Row from '../../../Components/Row';

/** Short fields, side by side. */
export default function FieldPair({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Row align="flex-start">
      {Children.map(children, field => field && <Column fill>{field}</Column>)}
    </Row>
  );
}
