import { useNavigation } from '@react-navigation/native';
import { KIND_LABELS } from '../../../catalogue/kinds';
import { useApp } from '../../../common/AppContext';
import { useCatalogueView } from '../../../common/CatalogueViewContext';
import { Chip, ChipScroller } from '../../../common/components/Chip';
import { useShowSheet } from '../../../common/components/SheetProvider';
import { DateFilterSheet } from './DateFilterSheet';
import { KindFilterSheet } from './KindFilterSheet';
import { SizeFilterSheet } from './SizeFilterSheet';

export function FilterChips({ catalogue }) {
  const { strings } = useApp();
  const { filter, duplicates, updateFilter, setDuplicates } =
    useCatalogueView();
  const showSheet = useShowSheet();
  const navigation = useNavigation();
  const text = strings.filters;

  const chips = [
    {
      name: text.kind,
      FilterSheet: KindFilterSheet,
      summary: filter.kinds.map(kind => KIND_LABELS[kind]).join(', '),
    },
    {
      name: text.size,
      FilterSheet: SizeFilterSheet,
      summary: text.formatSizeRange(filter),
    },
    {
      name: text.modified,
      FilterSheet: DateFilterSheet,
      summary: text.formatDateRange(filter),
    },
  ];

  async function editFilter(FilterSheet) {
    const patch = await showSheet(closeSheet => (
      <FilterSheet filter={filter} catalogue={catalogue} onClose={closeSheet} />
    ));
    if (patch !== undefined) {
      updateFilter(patch);
    }
  }

  function toggleDuplicates() {
    if (duplicates === null) {
      navigation.navigate('DuplicateSearch', { catalogueId: catalogue.id });
    } else {
      setDuplicates(null);
    }
  }

  return (
    <ChipScroller>
      {chips.map(({ name, FilterSheet, summary }) => (
        <Chip
          key={name}
          label={summary || name}
          aria-label={summary ? `${name}: ${summary}` : name}
          trailingIcon="chevron-down"
          isSelected={summary !== ''}
          onPress={() => editFilter(FilterSheet)}
        />
      ))}
      <Chip
        role="checkbox"
        label={strings.duplicates.chip}

        isSelected={duplicates !== null}
        onPress={toggleDuplicates}
      />
    </ChipScroller>
  );
}
