import {Children, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Column from '../../../Components/Column';
import Row from '../../../Components/Row';

/** Short fields, side by side unless large text needs the width. */
export default function FieldPair({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  if (useWindowDimensions().fontScale > 1.2)
    return <Column gap={16}>{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.map(children, field => field && <Column fill>{field}</Column>)}
    </Row>
  );
}
