import { useState } from 'react';
import { FILE_KINDS, KIND_LABELS } from '../../../catalogue/kinds';
import { useApp } from '../../../common/AppContext';
import { Card } from '../../../common/components/Card';
import { ChoiceRow } from '../../../common/components/ListRow';
import { KindIcon } from '../../../common/components/Thumbnail';
import { FilterSheet } from './FilterSheet';

export function KindFilterSheet({ filter, catalogue, onClose }) {
  const { strings } = useApp();
  const [kinds, setKinds] = useState(filter.kinds);
  const toggleKind = kind =>
    setKinds(
      kinds.includes(kind)
        ? kinds.filter(other => other !== kind)
        : [...kinds, kind],
    );
  return (
    <FilterSheet
      title={strings.newCatalogue.kindOfFile}
      patch={{ kinds }}
      onClose={onClose}
    >
      <Card>
        {[...FILE_KINDS, 'directory'].map(kind => (
          <ChoiceRow
            key={kind}
            role="checkbox"
            leading={<KindIcon kind={kind} />}
            title={KIND_LABELS[kind]}
            detail={strings.common.formatRowCount(
              catalogue.kindCounts[kind] ?? 0,
            )}
            isSelected={kinds.includes(kind)}
            onPress={() => toggleKind(kind)}
          />
        ))}
      </Card>
    </FilterSheet>
  );
}
