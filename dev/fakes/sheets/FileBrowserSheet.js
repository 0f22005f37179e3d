import moment from 'moment';
import { useState } from 'react';
import { getFileKind } from '../../../src/catalogue/kinds';
import { getBaseName, getParentPath } from '../volume';
import { Sheet } from './Sheet';
import {
  ActionRow,
  ComputerInputRow,
  RowContent,
  usePathSelection,
} from './SheetRows';

export const ROOT_NAME = 'Sample library';

const MAX_VISIBLE_FILE_COUNT = 200;
const ICON_NAMES_BY_KIND = {
  image: 'file-image-outline',
  video: 'file-video-outline',
  audio: 'file-music-outline',
  pdf: 'file-pdf-box',
  document: 'file-document-outline',
  other: 'file-outline',
};
const COMPUTER_INPUT_PROPS = {
  directory: {
    label: 'A folder on this computer…',
    detail: 'Browsers leave out empty folders',
    webkitdirectory: '',
  },
  file: { label: 'Files on this computer…' },
};

const formatItemCount = count =>
  `${count.toLocaleString()} ${count === 1 ? 'item' : 'items'}`;

function DirectoryRow({ volume, path, onOpen }) {
  return (
    <button className="sheet-row" onClick={onOpen}>
      <RowContent
        iconName="folder"
        label={getBaseName(path)}
        detail={formatItemCount(volume.getChildPaths(path).length)}
      />
    </button>
  );
}

function FileRow({ volume, path, checkboxProps }) {
  const name = getBaseName(path);
  return (
    <label className="sheet-row">
      <RowContent
        iconName={ICON_NAMES_BY_KIND[getFileKind(name, null)]}
        label={name}
        detail={moment(volume.getNode(path).modifiedAt).format('D MMM YYYY')}
      />
      {checkboxProps && <input aria-label={name} {...checkboxProps} />}
    </label>
  );
}

/** Browses `volume`. `selectionType` is `directory` (the open one) or `file` (any number). */
export function FileBrowserSheet({ volume, selectionType, onClose }) {
  const [directoryPath, setDirectoryPath] = useState('');
  const selection = usePathSelection(onClose);
  const isPickingFiles = selectionType === 'file';
  const childPaths = volume.getChildPaths(directoryPath).sort();
  const getChildPathsOfType = type =>
    childPaths.filter(path => volume.getNode(path).type === type);
  const filePaths = getChildPathsOfType('file');
  const visibleFilePaths = filePaths.slice(0, MAX_VISIBLE_FILE_COUNT);
  const hiddenFileCount = filePaths.length - visibleFilePaths.length;
  const directoryButton = {
    label: 'Use folder',
    onClick: () => onClose({ paths: [directoryPath] }),
  };

  return (
    <Sheet
      title={getBaseName(directoryPath) || ROOT_NAME}
      isTall
      confirmButton={isPickingFiles ? selection.confirmButton : directoryButton}
      onCancel={() => onClose(null)}
    >
      <div className="sheet-group">
        {directoryPath === '' ? (
          <ComputerInputRow
            {...COMPUTER_INPUT_PROPS[selectionType]}
            onClose={onClose}
          />
        ) : (
          <ActionRow
            iconName="chevron-left"
            label="Back"
            onClick={() => setDirectoryPath(getParentPath(directoryPath))}
          />
        )}
        {isPickingFiles && filePaths.length > 0 && (
          <ActionRow
            iconName="check-all"
            label="Select all"
            onClick={() => selection.selectPaths(filePaths)}
          />
        )}
      </div>
      <div className="sheet-group" key={directoryPath}>
        {getChildPathsOfType('directory').map(path => (
          <DirectoryRow
            key={path}
            volume={volume}
            path={path}
            onOpen={() => setDirectoryPath(path)}
          />
        ))}
        {visibleFilePaths.map(path => (
          <FileRow
            key={path}
            volume={volume}
            path={path}
            checkboxProps={isPickingFiles && selection.getCheckboxProps(path)}
          />
        ))}
      </div>
      {childPaths.length === 0 && <p>This folder is empty.</p>}
      {hiddenFileCount > 0 && (
        <p>{formatItemCount(hiddenFileCount)} not shown</p>
      )}
    </Sheet>
  );
}
