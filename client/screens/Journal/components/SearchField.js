import { IconButton, TextField } from "../../../components";

const MAX_SEARCH_LENGTH = 200;

const SearchField = ({ value, onChange }) => (
  <TextField
    isLabelHidden
    label="Search your journal"
    placeholder="Search your journal"
    icon="search"
    returnKeyType="search"
    autoCapitalize="none"
    autoCorrect={false}
    maxLength={MAX_SEARCH_LENGTH}
    value={value}
    onChangeText={onChange}
    trailing={
      value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="muted"
          onPress={() => onChange("")}
        />
      )
    }
  />
);

export default SearchField;
