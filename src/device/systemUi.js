import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import SystemNavigationBar from 'react-native-system-navigation-bar';

function DatePicker({ isVisible, date, onConfirm, onCancel }) {
  return (
    <DateTimePickerModal
      mode="date"
      display={Platform.select({ ios: 'inline', android: 'default' })}
      isVisible={isVisible}
      date={date ?? undefined}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

export const systemUi = {
  DatePicker,

  /** Does nothing on iOS, where the library is not linked. */
  setNavigationBarColor(color, isDark) {
    // `style` is the colour of the icons. The call rejects while no activity
    // is attached, and there is then no bar to colour.
    SystemNavigationBar.setBarColor(color, {
      bar: 'navigation',
      style: isDark ? 'light' : 'dark',
    }).catch(() => {});
  },

  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
};
