import { Chip, Stack } from "../../../components";

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** Pressing the selected intensity clears it, because the answer is optional. */
const IntensityPicker = ({ label, value, onChange }) => (
  <Stack role="radiogroup" aria-label={label} gap="sm">
    {ROWS.map((row) => (
      <Stack key={row[0]} isRow gap="sm">
        {row.map((intensity) => (
          <Chip
            key={intensity}
            isBlock
            role="radio"
            color="secondary"
            label={String(intensity)}
            accessibilityLabel={`${intensity} of 10`}
            isSelected={intensity === value}
            onPress={() => onChange(intensity === value ? null : intensity)}
          />
        ))}
      </Stack>
    ))}
  </Stack>
);

export default IntensityPicker;
