import { useState } from 'react';
import { getColumn } from '../../../catalogue/columns';
import { useApp } from '../../../common/AppContext';
import { ChoiceChips } from '../../../common/components/Chip';
import { TextField } from '../../../common/components/TextField';
import { useParseInput } from '../../../common/hooks/useParseInput';
import { FilterSheet } from './FilterSheet';

const SIZE_COLUMN = getColumn('sizeBytes');
const PRESET_RANGES = [
  { minSizeBytes: null, maxSizeBytes: 1e6 },
  { minSizeBytes: 1e6, maxSizeBytes: 1e8 },
  { minSizeBytes: 1e8, maxSizeBytes: null },
];

export function SizeFilterSheet({ filter, onClose }) {
  const { strings, formatter } = useApp();
  const parseInput = useParseInput();
  const text = strings.filters;

  /** The short form, such as "1 MB", unless it would round the value. */
  function formatBound(sizeBytes) {
    const shortText = formatter.formatCell(sizeBytes, SIZE_COLUMN);
    const isExact = parseInput(shortText, SIZE_COLUMN).value === sizeBytes;
    return isExact ? shortText : formatter.formatInput(sizeBytes, SIZE_COLUMN);
  }

  const [minText, setMinText] = useState(formatBound(filter.minSizeBytes));
  const [maxText, setMaxText] = useState(formatBound(filter.maxSizeBytes));
  const { value: minSizeBytes = null, error: minError } = parseInput(
    minText,
    SIZE_COLUMN,
  );
  const { value: maxSizeBytes = null, error: maxError } = parseInput(
    maxText,
    SIZE_COLUMN,
  );
  const isReversed =
    minSizeBytes !== null &&
    maxSizeBytes !== null &&
    minSizeBytes > maxSizeBytes;

  function selectPreset(index) {
    setMinText(formatBound(PRESET_RANGES[index].minSizeBytes));
    setMaxText(formatBound(PRESET_RANGES[index].maxSizeBytes));
  }

  return (
    <FilterSheet
      title={text.size}
      patch={{ minSizeBytes, maxSizeBytes }}
      isValid={!minError && !maxError && !isReversed}
      onClose={onClose}
    >
      <ChoiceChips
        label={text.size}
        options={PRESET_RANGES.map((range, index) => ({
          value: index,
          label: text.formatSizeRange(range),
        }))}
        value={PRESET_RANGES.findIndex(
          range =>
            range.minSizeBytes === minSizeBytes &&
            range.maxSizeBytes === maxSizeBytes,
        )}
        onChange={selectPreset}
      />
      <TextField
        label={text.minSize}
        placeholder={text.minSizePlaceholder}
        value={minText}
        error={minError}
        autoCorrect={false}
        onChangeText={setMinText}
      />
      <TextField
        label={text.maxSize}
        placeholder={text.maxSizePlaceholder}
        value={maxText}
        error={maxError ?? (isReversed && text.reversedSizes)}
        autoCorrect={false}
        onChangeText={setMaxText}
      />
    </FilterSheet>
  );
}
