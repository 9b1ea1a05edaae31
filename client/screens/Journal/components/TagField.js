import { useController } from "react-hook-form";
import { Field, TagPicker } from "../../../components";
import { removeDuplicateTags } from "../../../domain/text";
import { useQuery } from "../../../hooks/useQuery";
import { loadJournalTags } from "../../../stores/journal";

const DEFAULT_TAGS = ["sleep", "proud", "work", "family", "friends", "tired"];
const SUGGESTION_COUNT = 10;

/** Suggests the most used tags, then the default ones. */
const TagField = ({ control }) => {
  const { field } = useController({ control, name: "tags" });
  const { data: usedTags = [] } = useQuery(loadJournalTags);
  const suggestions = removeDuplicateTags([
    ...usedTags.slice(0, SUGGESTION_COUNT),
    ...DEFAULT_TAGS,
  ]).slice(0, SUGGESTION_COUNT);

  return (
    <Field label="Tags">
      <TagPicker
        label="Tags"
        inputLabel="Add a tag"
        suggestions={suggestions}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default TagField;
