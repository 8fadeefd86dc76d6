import type {ReactNode} from 'react';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface Props<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Picks loading, error or content. What has loaded stays up if a refresh fails. */
export default function Loaded<Data>({
  query,
  skeleton,
  children,
}: Props<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error) return skeleton ?? <SkeletonRows />;
  return (
    <ErrorState
      error={query.error}
      onRetry={query.refetch}
      busy={query.isFetching}
    />
  );
}
