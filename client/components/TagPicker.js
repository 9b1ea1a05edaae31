import { useState } from "react";
import * as v from "valibot";
import { LIMITS, tagSchema } from "../domain/schemas";
import { getTagKey, removeDuplicateTags } from "../domain/text";
import Button from "./Button";
import Chip from "./Chip";
import ChipGroup from "./ChipGroup";
import FieldError from "./FieldError";
import Stack from "./Stack";
import TextField from "./TextField";

/** Chips for `suggestions` and the selected tags in `value`, and a field that adds another. */
const TagPicker = ({
  label,
  inputLabel,
  suggestions,
  value,
  onChange,
  color,
}) => {
  const [inputText, setInputText] = useState(null);
  const [error, setError] = useState(null);
  const tags = removeDuplicateTags([...suggestions, ...value]);
  const selectedKeys = value.map(getTagKey);

  const handleChange = (nextTags) => {
    const isOverLimit = nextTags.length > LIMITS.tagCount;
    setError(isOverLimit ? `You can choose up to ${LIMITS.tagCount}.` : null);
    if (!isOverLimit) {
      onChange(nextTags);
    }
    return !isOverLimit;
  };

  const handleAdd = () => {
    const result = v.safeParse(tagSchema, inputText);
    if (!result.success) {
      setError(result.issues[0].message);
    } else if (handleChange(removeDuplicateTags([...value, result.output]))) {
      setInputText(null);
    }
  };

  const handleBlur = () => {
    if (inputText?.trim()) {
      handleAdd();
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
        onChange={handleChange}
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
          onChangeText={setInputText}
          onSubmitEditing={handleAdd}
          onBlur={handleBlur}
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
