import { useState } from 'react';
import { getVisibleColumns } from '../../catalogue/columnLayout';
import { getColumn } from '../../catalogue/columns';
import { useApp } from '../../common/AppContext';
import { Button } from '../../common/components/Button';
import { Card } from '../../common/components/Card';
import { ChoiceRow } from '../../common/components/ListRow';
import { SegmentedControl } from '../../common/components/SegmentedControl';
import { Sheet } from '../../common/components/Sheet';

export function SortSheet({ catalogue, onClose }) {
  const { strings } = useApp();
  const [sort, setSort] = useState(catalogue.sort);
  const columns = new Set([
    getColumn('relativePath'),
    getColumn('name'),
    ...getVisibleColumns(catalogue),
    getColumn(catalogue.sort.columnKey),
  ]);
  return (
    <Sheet
      title={strings.sort.title}
      onClose={onClose}
      footer={
        <Button label={strings.common.apply} onPress={() => onClose(sort)} />
      }
    >
      <SegmentedControl
        label={strings.sort.direction}
        options={[
          { value: false, label: strings.sort.ascending },
          { value: true, label: strings.sort.descending },
        ]}
        value={sort.isDescending}
        onChange={isDescending => setSort({ ...sort, isDescending })}
      />
      <Card role="radiogroup" aria-label={strings.sort.title}>
        {[...columns].map(({ key, label }) => (
          <ChoiceRow
            key={key}
            title={label}
            isSelected={key === sort.columnKey}
            onPress={() => setSort({ ...sort, columnKey: key })}
          />
        ))}
      </Card>
    </Sheet>
  );
}
