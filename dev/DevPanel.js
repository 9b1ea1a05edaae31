import { useState } from "react";
import { ScrollView } from "react-native";
import { Card, Chip, ChipGroup, Field, Stack } from "../client/components";
import { listModes, setMode } from "./fakeModes";
import { FIXTURE_NAMES } from "./fixtures";

const DevPanel = ({ onLoadFixture, onChangeMode }) => {
  const [modes, setModes] = useState(listModes);

  const handleChangeMode = (name, mode) => {
    setMode(name, mode);
    setModes(listModes());
    onChangeMode?.(name, mode);
  };

  return (
    <ScrollView>
      <Card>
        <Field label="Fixtures" hint="Loading a fixture replaces all data.">
          <Stack isRow isWrapping gap="xs">
            {FIXTURE_NAMES.map((name) => (
              <Chip
                key={name}
                role="button"
                label={name}
                onPress={() => onLoadFixture(name)}
              />
            ))}
          </Stack>
        </Field>
        {modes.map(({ name, options, selected }) => (
          <Field key={name} label={name}>
            <ChipGroup
              label={name}
              options={options.map((option) => ({
                value: option,
                label: option,
              }))}
              value={selected}
              onChange={(mode) => handleChangeMode(name, mode)}
            />
          </Field>
        ))}
      </Card>
    </ScrollView>
  );
};

export default DevPanel;
