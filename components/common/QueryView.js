import MessageCard from './MessageCard';
import QueryFallback from './QueryFallback';

function combineQueries(queries) {
  const failedQueries = queries.filter((query) => query.isError && query.data === undefined);
  return {
    isError: failedQueries.length > 0,
    error: failedQueries[0]?.error,
    refetch: () => failedQueries.forEach((query) => query.refetch()),
  };
}

/**
 * Renders `children(data)` once `query` has data, even if its last refresh failed. With `queries`,
 * it waits for all of them and passes the data of each as an argument.
 *
 * @param {object} props
 * @param {string} props.subject What is loading, as in "We couldn't load your notes".
 * @param {object} [props.empty] MessageCard props, shown when the data is an empty array.
 */
export default function QueryView({
  query,
  queries = [query],
  subject,
  skeleton,
  empty,
  children,
}) {
  const results = queries.map(({ data }) => data);
  if (results.includes(undefined)) {
    return <QueryFallback query={combineQueries(queries)} subject={subject} skeleton={skeleton} />;
  }
  if (empty && results[0].length === 0) return <MessageCard {...empty} />;
  return children(...results);
}
