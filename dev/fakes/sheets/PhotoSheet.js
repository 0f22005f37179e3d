import { getSampleFileUrl } from '../sampleVolume';
import { getBaseName } from '../volume';
import { Sheet } from './Sheet';
import { ActionRow, ComputerInputRow, usePathSelection } from './SheetRows';

export function PhotoSheet({
  title,
  photoPaths,
  initialPaths,
  hasComputerInput,
  onClose,
}) {
  const selection = usePathSelection(onClose, initialPaths);
  return (
    <Sheet
      title={title}
      isTall
      confirmButton={selection.confirmButton}
      onCancel={() => onClose(null)}
    >
      <div className="sheet-group">
        {hasComputerInput && (
          <ComputerInputRow
            label="Photos on this computer…"
            accept="image/*,video/*"
            onClose={onClose}
          />
        )}
        <ActionRow
          iconName="check-all"
          label="Select all"
          onClick={() => selection.selectPaths(photoPaths)}
        />
      </div>
      <div className="photo-grid">
        {photoPaths.map(path => (
          <label key={path}>
            <img src={getSampleFileUrl(path)} alt="" loading="lazy" />
            <input
              aria-label={getBaseName(path)}
              {...selection.getCheckboxProps(path)}
            />
          </label>
        ))}
      </div>
    </Sheet>
  );
}
