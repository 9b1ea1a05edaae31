import { useState } from "react";
import { getTagsError } from "../domain/schemas";
import { getTagKey, removeDuplicateTags } from "../domain/text";
import Button from "./Button";
import Chip from "./Chip";
import ChipGroup from "./ChipGroup";
import FieldError from "./FieldError";
import Stack from "./Stack";
import TextField from "./TextField";

const appendTag = (tags, text) =>
  text?.trim() ? [...tags, text.trim()] : tags;

/**
 * Chips for `suggestions` and the selected tags in `value`, and a field that adds another.
 * Text in the field is already the last item of `value`, so Save and drafts never miss it.
 */
const TagPicker = ({
  label,
  inputLabel,
  suggestions,
  value,
  onChange,
  color,
}) => {
  const [inputText, setInputText] = useState(null);
  const selectedTags = inputText?.trim() ? value.slice(0, -1) : value;
  const selectedKeys = selectedTags.map(getTagKey);
  const tags = removeDuplicateTags([...suggestions, ...selectedTags]);
  const error = getTagsError(value);

  const handleChangeText = (text) => {
    setInputText(text);
    onChange(appendTag(selectedTags, text));
  };

  const handleAdd = () => {
    if (!error) {
      setInputText(null);
    }
  };

  return (
    <Stack gap="sm">
      <ChipGroup
        isMultiple
        label={label}
        color={color}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        value={tags.filter((tag) => selectedKeys.includes(getTagKey(tag)))}
        onChange={(nextTags) => onChange(appendTag(nextTags, inputText))}
      >
        {inputText === null && (
          <Chip
            role="button"
            icon="add"
            label="Add"
            accessibilityLabel={inputLabel}
            onPress={() => setInputText("")}
          />
        )}
      </ChipGroup>
      {inputText !== null && (
        <TextField
          autoFocus
          isLabelHidden
          label={inputLabel}
          placeholder={inputLabel}
          returnKeyType="done"
          value={inputText}
          onChangeText={handleChangeText}
          onSubmitEditing={handleAdd}
          trailing={
            <Button
              variant="text"
              color={color ?? "primary"}
              label="Add"
              onPress={handleAdd}
            />
          }
        />
      )}
      <FieldError message={error} />
    </Stack>
  );
};

export default TagPicker;
