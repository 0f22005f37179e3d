import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../AppContext';
import {
  createStylesHook,
  HAS_NATIVE_DRIVER,
  layoutStyles,
  MAX_FORM_WIDTH,
  radius,
  spacing,
} from '../theme';
import { DoubleTapGuard } from './DoubleTapGuard';

const ENTER_DURATION_MS = 200;
const ENTER_DISTANCE = 80;

const SheetContext = createContext(null);

function SheetOverlay({ onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { strings } = useApp();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTER_DISTANCE, 0],
  });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onDismiss();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onDismiss]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={strings.common.sheet}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { opacity: progress }]}
    >
      <DoubleTapGuard style={layoutStyles.fill}>
        <Pressable
          role="button"
          aria-label={strings.common.close}
          style={styles.scrim}
          onPress={onDismiss}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom, transform: [{ translateY }] },
            ]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </DoubleTapGuard>
    </Animated.View>
  );
}

/**
 * Hosts the one bottom sheet. It is a view rather than a Modal, because iOS
 * cannot present a picker or a second Modal while a Modal is being dismissed.
 */
export function SheetProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const closeCurrentSheetRef = useRef(null);
  const sheetCountRef = useRef(0);

  const openSheet = useCallback((renderContent, onClose) => {
    closeCurrentSheetRef.current?.();
    Keyboard.dismiss();
    function closeSheet(result) {
      if (closeCurrentSheetRef.current === closeSheet) {
        closeCurrentSheetRef.current = null;
        setSheet(null);
        onClose(result);
      }
    }
    closeCurrentSheetRef.current = closeSheet;
    setSheet({
      key: ++sheetCountRef.current,
      content: renderContent(closeSheet),
      dismiss: () => closeSheet(),
    });
    return closeSheet;
  }, []);

  const sheetActions = useMemo(
    () => ({ openSheet, dismissSheet: () => closeCurrentSheetRef.current?.() }),
    [openSheet],
  );

  return (
    <SheetContext value={sheetActions}>
      <View
        aria-hidden={sheet !== null}
        collapsable={false}
        style={layoutStyles.fill}
      >
        {children}
      </View>
      {sheet && (
        <SheetOverlay key={sheet.key} onDismiss={sheet.dismiss}>
          {sheet.content}
        </SheetOverlay>
      )}
    </SheetContext>
  );
}

/**
 * Returns `showSheet(closeSheet => element)`, which resolves to the value passed
 * to `closeSheet`, or to undefined when the sheet is dismissed. The sheet closes
 * when the calling component unmounts.
 */
export function useShowSheet() {
  const { openSheet } = useContext(SheetContext);
  const closeSheetRef = useRef(null);
  useEffect(() => () => closeSheetRef.current?.(), []);
  return useCallback(
    renderContent =>
      new Promise(resolve => {
        closeSheetRef.current = openSheet(renderContent, resolve);
      }),
    [openSheet],
  );
}

/** Returns a function that dismisses the open sheet, if there is one. */
export function useDismissSheet() {
  return useContext(SheetContext).dismissSheet;
}

const useStyles = createStylesHook(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
