import { useStore } from 'zustand';
import { UNREADABLE_SAMPLE_NAMES } from '../../fakes/sampleChanges';
import { DEFAULT_CONDITIONS } from '../conditions';
import { DEVICES } from '../devices';

const DEVICE_OPTIONS = Object.entries(DEVICES).map(([device, { label }]) => [
  device,
  label,
]);
const COLOR_SCHEME_OPTIONS = [
  [null, 'System'],
  ['light', 'Light'],
  ['dark', 'Dark'],
];
const PHOTO_STATUS_OPTIONS = [
  ['granted', 'Allowed'],
  ['limited', 'Limited'],
  ['undetermined', 'Not asked'],
  ['refused', 'Refused'],
];

const LOCATION_TOGGLE = {
  name: 'hasAndroidLocationRule',
  label: 'Android’s location rule',
  hint: 'Without access, photos lose their GPS position',
};
const TOGGLE_SECTIONS = {
  'When things go wrong': [
    { name: 'isSourceLost', label: 'Lost folder' },
    {
      name: 'unreadableNames',
      label: 'Unreadable files',
      enabledValue: UNREADABLE_SAMPLE_NAMES,
    },
    { name: 'latencyMs', label: 'Slow source', enabledValue: 400 },
    { name: 'isDiskFull', label: 'Full disk when exporting' },
    { name: 'isStoreFull', label: 'Full disk when saving a list' },
    { name: 'isViewerMissing', label: 'No app to open the file' },
  ],
  'More folders in the picker': [
    { name: 'hasManyFiles', label: 'Archive: 50,001 files' },
    { name: 'hasManyImages', label: 'Time-lapse: 2,100 pictures' },
  ],
  'Change Pictures and Documents, then Rescan': [
    { name: 'hasAddedFiles', label: 'Add files' },
    { name: 'hasModifiedFiles', label: 'Change files' },
    { name: 'hasDeletedFiles', label: 'Delete files' },
    {
      name: 'hasCorruptFile',
      label: 'Damage a photo',
      hint: 'Same size and date; only hashes can tell',
    },
  ],
};

function SegmentedControl({ label, options, value, onChange }) {
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {options.map(([optionValue, optionLabel]) => (
        <label key={optionLabel}>
          <input
            type="radio"
            name={label}
            checked={optionValue === value}
            onChange={() => onChange(optionValue)}
          />
          {optionLabel}
        </label>
      ))}
    </div>
  );
}

function ConditionToggle({ preview, name, label, hint, enabledValue = true }) {
  const value = useStore(preview.conditionStore, state => state[name]);
  const defaultValue = DEFAULT_CONDITIONS[name];
  const isEnabled = JSON.stringify(value) !== JSON.stringify(defaultValue);
  return (
    <label className="toggle">
      <span>
        {label}
        {hint && <small>{hint}</small>}
      </span>
      <input
        type="checkbox"
        role="switch"
        checked={isEnabled}
        onChange={() =>
          preview.setConditions({
            [name]: isEnabled ? defaultValue : enabledValue,
          })
        }
      />
    </label>
  );
}

export function ControlPanel({ preview, device, onDeviceChange, onRestart }) {
  const conditions = useStore(preview.conditionStore);

  async function resetPreview() {
    // eslint-disable-next-line no-alert -- the frame page is not the app
    if (window.confirm('Delete every list and setting in this preview?')) {
      preview.setConditions(DEFAULT_CONDITIONS);
      await preview.clearDatabases();
      await onRestart();
    }
  }

  return (
    <>
      <h2>Screen</h2>
      <SegmentedControl
        label="Device"
        options={DEVICE_OPTIONS}
        value={device}
        onChange={onDeviceChange}
      />
      <SegmentedControl
        label="Appearance"
        options={COLOR_SCHEME_OPTIONS}
        value={conditions.colorScheme}
        onChange={colorScheme => preview.setConditions({ colorScheme })}
      />
      <h2>Photo access</h2>
      <SegmentedControl
        label="Photo access"
        options={PHOTO_STATUS_OPTIONS}
        value={conditions.photoStatus}
        onChange={photoStatus => preview.setConditions({ photoStatus })}
      />
      <ConditionToggle preview={preview} {...LOCATION_TOGGLE} />
      {Object.entries(TOGGLE_SECTIONS).map(([title, toggles]) => (
        <section key={title}>
          <h2>{title}</h2>
          {toggles.map(toggle => (
            <ConditionToggle key={toggle.name} preview={preview} {...toggle} />
          ))}
        </section>
      ))}
      <h2>App</h2>
      <div className="actions">
        <button onClick={onRestart}>Restart</button>
        <button onClick={resetPreview}>Reset everything</button>
      </div>
    </>
  );
}
