import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { useApp } from '../../common/AppContext';
import { IconButton } from '../../common/components/Button';
import { Card, CardSegment } from '../../common/components/Card';
import { ActionRow, SwitchRow } from '../../common/components/ListRow';
import { Sheet } from '../../common/components/Sheet';
import { useShowSheet } from '../../common/components/SheetProvider';
import { createStylesHook, spacing } from '../../common/theme';

export const DRAG_DELAY_MS = 180;

/** The alternative to dragging. Closes with the new index. */
function MoveSheet({ label, index, columnCount, onClose }) {
  const { strings } = useApp();
  const moves = [
    { icon: 'arrow-collapse-up', title: strings.columns.moveFirst, toIndex: 0 },
    {
      icon: 'arrow-up',
      title: strings.columns.moveUp,
      toIndex: Math.max(index - 1, 0),
    },
    {
      icon: 'arrow-down',
      title: strings.columns.moveDown,
      toIndex: Math.min(index + 1, columnCount - 1),
    },
    {
      icon: 'arrow-collapse-down',
      title: strings.columns.moveLast,
      toIndex: columnCount - 1,
    },
  ];
  return (
    <Sheet title={label} onClose={onClose}>
      <Card>
        {moves.map(({ icon, title, toIndex }) => (
          <ActionRow
            key={title}
            icon={icon}
            title={title}
            disabled={toIndex === index}
            onPress={() => onClose(toIndex)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function ColumnRow({
  label,
  sampleText,
  index,
  columnCount,
  isVisible,
  isLocked,
  onVisibilityChange,
  onMove,
}) {
  const styles = useStyles();
  const { strings } = useApp();
  const showSheet = useShowSheet();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();

  async function chooseMove() {
    const toIndex = await showSheet(closeSheet => (
      <MoveSheet {...{ label, index, columnCount }} onClose={closeSheet} />
    ));
    if (toIndex !== undefined) {
      onMove(toIndex);
    }
  }

  return (
    <CardSegment isFirst={index === 0} isLast={index === columnCount - 1}>
      <SwitchRow
        leading={
          <IconButton
            icon="drag"
            color="secondaryText"
            label={strings.columns.formatMoveLabel(label)}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={startDrag}
            onPress={chooseMove}
          />
        }
        title={label}
        detail={sampleText}
        detailLineCount={1}
        value={isVisible}
        disabled={isLocked}
        style={[styles.row, isDragging && styles.draggedRow]}
        onValueChange={onVisibilityChange}
      />
    </CardSegment>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { gap: spacing.xs, paddingLeft: spacing.xs },
  draggedRow: { backgroundColor: colors.selection },
}));
