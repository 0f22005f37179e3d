import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useApp } from '../AppContext';
import {
  createStylesHook,
  MAX_FORM_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../theme';
import { IconButton, TextButton } from './Button';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTIONS_MS = 20000;
const TONE_COLORS = {
  info: 'toastLink',
  success: 'toastSuccess',
  error: 'toastError',
};

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (toast !== null) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const isLasting = toast.actions || toast.tone === 'error';
      const timer = setTimeout(
        () => setToast(null),
        isLasting ? DURATION_WITH_ACTIONS_MS : DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns `showToast({ message, tone, actions })`, where an action is `{ label, onPress }`. `null` hides the toast. */
export function useShowToast() {
  return useContext(SetToastContext);
}

/** Returns a function that runs an action, shows its failure as a toast, and resolves to whether it succeeded. */
export function useRunAction() {
  const { strings } = useApp();
  const showToast = useShowToast();
  return useCallback(
    async action => {
      try {
        await action();
        return true;
      } catch (error) {
        showToast({
          tone: 'error',
          message: strings.getErrorMessage(error.code),
        });
        return false;
      }
    },
    [showToast, strings],
  );
}

export function ToastOutlet() {
  const styles = useStyles();
  const { strings } = useApp();
  const toast = useContext(ToastContext);
  const showToast = useShowToast();
  if (toast === null) {
    return null;
  }
  const { message, tone = 'success', actions = [] } = toast;
  return (
    <View style={styles.outlet}>
      <View style={styles.toast}>
        <View style={styles.content}>
          <Icon name={TONE_ICONS[tone]} size={20} color={TONE_COLORS[tone]} />
          <Text
            role="status"
            variant="label"
            color="onToast"
            numberOfLines={4}
            style={styles.message}
          >
            {message}
          </Text>
        </View>
        <View style={styles.actions}>
          {actions.map(action => (
            <TextButton key={action.label} color="toastLink" {...action} />
          ))}
          <IconButton
            icon="close"
            color="onHeaderSecondary"
            label={strings.common.dismiss}
            onPress={() => showToast(null)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  outlet: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
  },
  content: {
    flexGrow: 1,
    flexBasis: 170,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
