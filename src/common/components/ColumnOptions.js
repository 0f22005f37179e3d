import { PRESETS } from '../../catalogue/columnLayout';
import { useApp } from '../AppContext';
import { Card } from './Card';
import { ChoiceChips } from './Chip';
import { SwitchRow } from './ListRow';

export function PresetChips({ value, onChange }) {
  const { strings } = useApp();
  const options = PRESETS.map(preset => ({
    value: preset,
    label: strings.columns.presets[preset],
  }));
  return (
    <ChoiceChips
      label={strings.columns.presetsLabel}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function HashesSwitch(switchProps) {
  const { strings } = useApp();
  return (
    <Card>
      <SwitchRow
        title={strings.columns.includeHashes}
        detail={strings.columns.hashesDetail}
        {...switchProps}
      />
    </Card>
  );
}
