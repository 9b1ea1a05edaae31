import ContentList from "./ContentList";
import QueryFallback from "./QueryFallback";

/** Lists the result of `usePagedQuery`, with its loading, failed and empty states. */
const PagedList = ({ query, emptyState, ...listProps }) => (
  <ContentList
    data={query.records}
    onEndReached={query.loadNextPage}
    ListEmptyComponent={
      query.status === "ready" ? emptyState : <QueryFallback query={query} />
    }
    {...listProps}
  />
);

export default PagedList;
