import { useApp } from '../AppContext';
import { layoutStyles } from '../theme';
import { Card } from './Card';
import { ActionRow } from './ListRow';
import { Sheet } from './Sheet';
import { Caption } from './Text';
import { KindIcon, Thumbnail } from './Thumbnail';

export const SOURCE_ICONS = {
  directory: 'folder',
  files: 'file-multiple',
  photos: 'image-multiple',
};

const COVER_SIZE = 48;
const DOMINANT_SHARE = 0.6;

/** A picture from a list of mostly pictures, else the icon of its dominant kind or its source. */
export function CatalogueCover({ catalogue }) {
  const { id, coverEntry, kindCounts, rowCount, sourceType } = catalogue;
  const dominantKind = Object.keys(kindCounts).find(
    kind => kindCounts[kind] > rowCount * DOMINANT_SHARE,
  );
  if (dominantKind === 'image' && coverEntry) {
    return <Thumbnail catalogueId={id} entry={coverEntry} size={COVER_SIZE} />;
  }
  return dominantKind ? (
    <KindIcon kind={dominantKind} size={COVER_SIZE} />
  ) : (
    <KindIcon
      kind="directory"
      icon={SOURCE_ICONS[sourceType]}
      size={COVER_SIZE}
    />
  );
}

/** The "more" sheet. Each of `menuItems` is `{ icon, title, onPress }`, and Delete stands apart. */
export function CatalogueSheet({ catalogue, menuItems, onDelete, onClose }) {
  const { strings, formatter } = useApp();
  const createHandler = onPress => () => {
    onClose();
    onPress();
  };
  return (
    <Sheet
      title={catalogue.name}
      subtitle={`${strings.common.formatRowCount(catalogue.rowCount)} · ${formatter.formatSize(catalogue.totalSizeBytes)}`}
      leading={<CatalogueCover catalogue={catalogue} />}
      onClose={onClose}
    >
      <Card>
        {menuItems.map(({ icon, title, onPress }) => (
          <ActionRow
            key={title}
            icon={icon}
            title={title}
            onPress={createHandler(onPress)}
          />
        ))}
      </Card>
      <Card>
        <ActionRow
          isDestructive
          icon="trash-can-outline"
          title={strings.catalogueActions.delete}

          onPress={createHandler(onDelete)}
        />
      </Card>
      <Caption style={layoutStyles.centeredText}>
        {strings.common.filesUntouched}
      </Caption>
    </Sheet>
  );
}
