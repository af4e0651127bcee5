import { useQueryClient } from '@tanstack/react-query';
import { LoadingRows } from './Loading.jsx';
import { FailureNotice } from './Notice.jsx';

const hasFailed = ({ state }) => state.status === 'error';

/** Calls `children` with a query's data; until then shows that it is loading, or why it failed. */
export function QueryResult({ query, loading = <LoadingRows />, children }) {
  const queryClient = useQueryClient();
  // A screen's requests usually fail together, and one press should mend them all.
  function retry() {
    query.refetch();
    queryClient.refetchQueries(
      { type: 'active', predicate: hasFailed },
      { cancelRefetch: false },
    );
  }

  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <FailureNotice error={query.error} onRetry={retry} />
  ) : (
    loading
  );
}
