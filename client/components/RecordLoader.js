import { useQuery } from "../hooks/useQuery";
import { loadRecord } from "../stores/recordStore";
import EmptyState from "./EmptyState";
import QueryFallback from "./QueryFallback";
import Screen from "./Screen";

/**
 * Loads the record `id` and calls `renderScreen(record)`. Until then it shows a screen titled `title`.
 * It loads again after a change to a record of `types`, which an editor omits.
 */
const RecordLoader = ({ id, types, title, renderScreen }) => {
  const query = useQuery(loadRecord, id, types);
  if (query.data) {
    return renderScreen(query.data);
  }
  return (
    <Screen title={title}>
      {query.status === "ready" ? (
        <EmptyState
          icon="trash-outline"
          title="This was deleted"
          message="It was removed here or on another of your phones."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};

export default RecordLoader;
