import { View } from 'react-native';
import { useApp } from '../../../common/AppContext';
import { Button } from '../../../common/components/Button';
import { Sheet } from '../../../common/components/Sheet';
import { EMPTY_FILTER } from '../../../catalogue/query';
import { layoutStyles } from '../../../common/theme';

/** Closes with `patch` on Apply, and with the empty value of each of its fields on Clear. */
export function FilterSheet({
  title,
  patch,
  isValid = true,
  onClose,
  children,
}) {
  const { strings } = useApp();
  const emptyPatch = Object.fromEntries(
    Object.keys(patch).map(key => [key, EMPTY_FILTER[key]]),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View style={layoutStyles.row}>
          <Button
            variant="secondary"
            label={strings.common.clear}
            style={layoutStyles.fill}
            onPress={() => onClose(emptyPatch)}
          />
          <Button
            label={strings.common.apply}
            disabled={!isValid}
            style={layoutStyles.fill}
            onPress={() => onClose(patch)}
          />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
