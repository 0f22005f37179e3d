import { getNameLength, MAX_NAME_LENGTH } from '../../catalogue/catalogueName';
import { useApp } from '../AppContext';
import { TextField } from './TextField';

export function NameField({ value, ...fieldProps }) {
  const { strings } = useApp();
  const nameLength = getNameLength(value);
  const error =
    (nameLength === 0 && strings.name.empty) ||
    (nameLength > MAX_NAME_LENGTH &&
      strings.name.formatTooLong(MAX_NAME_LENGTH));
  return (
    <TextField
      label={strings.name.label}
      value={value}
      error={error}
      counter={`${nameLength}/${MAX_NAME_LENGTH}`}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
