import { Animated, Pressable, View } from 'react-native';
import { getColumn } from '../../../catalogue/columns';
import { useApp } from '../../../common/AppContext';
import { Icon } from '../../../common/components/Icon';
import { Text } from '../../../common/components/Text';
import { createStylesHook, layoutStyles, spacing } from '../../../common/theme';

function HeaderCell({ column, sort, style, onSort }) {
  const styles = useStyles();
  const { strings } = useApp();
  const isSorted = sort.columnKey === column.key;
  return (
    <Pressable
      role="button"
      aria-label={strings.sort.formatHeaderLabel(
        column.label,
        isSorted ? sort : null,
      )}
      style={({ pressed }) => [
        styles.cell,
        column.isNumeric && styles.numericCell,
        pressed && styles.pressedCell,
        style,
      ]}
      onPress={() =>
        onSort({
          columnKey: column.key,
          isDescending: isSorted && !sort.isDescending,
        })
      }
    >
      <Text
        variant="captionStrong"
        color="heading"
        numberOfLines={2}
        style={layoutStyles.shrink}
      >
        {column.label}
      </Text>
      {isSorted && (
        <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={14} />
      )}
    </Pressable>
  );
}

export function TableHeader({ layout, stickyStyle, sort, onSort }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, { height: layout.headerHeight }]}>
      <Animated.View style={[styles.stickyCell, stickyStyle]}>
        <HeaderCell
          column={getColumn('name')}
          sort={sort}
          style={styles.nameCell}
          onSort={onSort}
        />
      </Animated.View>
      {layout.cells.map(({ column, width }) => (
        <HeaderCell
          key={column.key}
          column={column}
          sort={sort}
          style={{ width }}
          onSort={onSort}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', backgroundColor: colors.selection },
  stickyCell: {
    zIndex: 1,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.selection,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm + 2,
  },
  nameCell: { flex: 1, paddingLeft: spacing.lg },
  numericCell: { justifyContent: 'flex-end' },
  pressedCell: { backgroundColor: colors.divider },
}));
