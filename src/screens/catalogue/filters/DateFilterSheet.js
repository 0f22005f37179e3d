import moment from 'moment';
import { useState } from 'react';
import { useApp } from '../../../common/AppContext';
import { Card } from '../../../common/components/Card';
import { ChoiceChips } from '../../../common/components/Chip';
import { Icon } from '../../../common/components/Icon';
import { ListRow } from '../../../common/components/ListRow';
import { Text } from '../../../common/components/Text';
import { FieldError } from '../../../common/components/TextField';
import { FilterSheet } from './FilterSheet';

const BOUND_KEYS = ['modifiedFrom', 'modifiedTo'];

const getStartOfDay = date => moment(date).startOf('day').valueOf();

function getPresetStarts() {
  return {
    today: getStartOfDay(moment()),
    week: getStartOfDay(moment().subtract(6, 'days')),
    month: getStartOfDay(moment().subtract(29, 'days')),
    year: moment().startOf('year').valueOf(),
  };
}

export function DateFilterSheet({ filter, onClose }) {
  const { services, strings, formatter } = useApp();
  const { DatePicker } = services.systemUi;
  const text = strings.filters;
  const [range, setRange] = useState({
    modifiedFrom: filter.modifiedFrom,
    modifiedTo: filter.modifiedTo,
  });
  const [editedBoundKey, setEditedBoundKey] = useState(null);
  const { modifiedFrom, modifiedTo } = range;
  const isReversed =
    modifiedFrom !== null && modifiedTo !== null && modifiedFrom > modifiedTo;
  const presetStarts = getPresetStarts();
  const presets = Object.keys(presetStarts);

  function confirmDate(date) {
    setRange({ ...range, [editedBoundKey]: getStartOfDay(date) });
    setEditedBoundKey(null);
  }

  return (
    <FilterSheet
      title={text.dateModified}
      patch={range}
      isValid={!isReversed}
      onClose={onClose}
    >
      <ChoiceChips
        label={text.dateModified}
        options={presets.map(preset => ({
          value: preset,
          label: text.datePresets[preset],
        }))}
        value={presets.find(
          preset =>
            presetStarts[preset] === modifiedFrom && modifiedTo === null,
        )}
        onChange={preset =>
          setRange({ modifiedFrom: presetStarts[preset], modifiedTo: null })
        }
      />
      <Card>
        {BOUND_KEYS.map(boundKey => {
          const dateText =
            range[boundKey] === null
              ? text.anyDate
              : formatter.formatDate(range[boundKey]);
          return (
            <ListRow
              key={boundKey}
              aria-label={`${text[boundKey]}: ${dateText}`}
              leading={<Icon name="calendar-month-outline" />}
              title={text[boundKey]}
              trailing={<Text color="link">{dateText}</Text>}
              onPress={() => setEditedBoundKey(boundKey)}
            />
          );
        })}
      </Card>
      {isReversed && <FieldError>{text.reversedDates}</FieldError>}
      <DatePicker
        isVisible={editedBoundKey !== null}
        date={new Date(range[editedBoundKey] ?? presetStarts.today)}
        onConfirm={confirmDate}
        onCancel={() => setEditedBoundKey(null)}
      />
    </FilterSheet>
  );
}
