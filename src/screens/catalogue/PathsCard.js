import { useApp } from '../../common/AppContext';
import { Card } from '../../common/components/Card';
import { ListRow } from '../../common/components/ListRow';
import { Caption, Text } from '../../common/components/Text';

const MAX_PATH_COUNT = 100;

/** `pathCount` is the full count when `paths` is already shortened. */
export function PathsCard({ paths, pathCount = paths.length }) {
  const { strings } = useApp();
  const shownPaths = paths.slice(0, MAX_PATH_COUNT);
  const omittedCount = pathCount - shownPaths.length;
  return (
    <Card>
      {shownPaths.map((path, index) => (
        <ListRow key={index} title={<Text variant="cell">{path}</Text>} />
      ))}
      {omittedCount > 0 && (
        <ListRow
          title={
            <Caption>{strings.common.formatAndMore(omittedCount)}</Caption>
          }
        />
      )}
    </Card>
  );
}
