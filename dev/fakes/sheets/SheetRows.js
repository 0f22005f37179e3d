import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useState } from 'react';

export function RowContent({ iconName, label, detail }) {
  return (
    <>
      <span
        className="sheet-icon"
        data-glyph={String.fromCodePoint(glyphMap[iconName])}
        aria-hidden
      />
      <span className="sheet-row-text">
        <span>{label}</span>
        {detail && <small>{detail}</small>}
      </span>
    </>
  );
}

export function ActionRow({ iconName, label, onClick }) {
  return (
    <button className="sheet-row action" onClick={onClick}>
      <RowContent iconName={iconName} label={label} />
    </button>
  );
}

/** Opens the computer's file dialog and closes the sheet with `{ computerFiles }`. */
export function ComputerInputRow({ label, detail, onClose, ...inputProps }) {
  function handleChange(event) {
    const computerFiles = [...event.target.files];
    if (computerFiles.length > 0) {
      onClose({ computerFiles });
    }
  }

  return (
    <label className="sheet-row action">
      <RowContent iconName="laptop" label={label} detail={detail} />
      <input type="file" multiple onChange={handleChange} {...inputProps} />
    </label>
  );
}

/** Tracks the selected paths of a sheet that closes with `{ paths }`. */
export function usePathSelection(onClose, initialPaths = []) {
  const [paths, setPaths] = useState(initialPaths);
  return {
    selectPaths: addedPaths =>
      setPaths([...new Set([...paths, ...addedPaths])]),
    getCheckboxProps: path => ({
      type: 'checkbox',
      checked: paths.includes(path),
      onChange: event =>
        setPaths(
          event.target.checked
            ? [...paths, path]
            : paths.filter(selectedPath => selectedPath !== path),
        ),
    }),
    confirmButton: {
      label: paths.length > 0 ? `Add (${paths.length})` : 'Add',
      disabled: paths.length === 0,
      onClick: () => onClose({ paths }),
    },
  };
}
