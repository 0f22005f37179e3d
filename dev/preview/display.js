import { Appearance, Dimensions } from 'react-native';
import { DEVICES, NO_INSETS } from './devices';

/** Applies the display conditions. public/app.css reads the properties set here. */
export function applyDisplayConditions({ device, colorScheme }) {
  const { style, dataset } = document.documentElement;
  const insets = DEVICES[device]?.insets ?? NO_INSETS;
  for (const [side, inset] of Object.entries(insets)) {
    style.setProperty(`--inset-${side}`, `${inset}px`);
  }
  dataset.device = device ?? 'none';
  Appearance.setColorScheme(colorScheme);
}

/**
 * Simulates the system's text size. Call it once, before the first render.
 * Chromium honours `text-size-adjust` only when it emulates a mobile device.
 * react-native-web always reports a `fontScale` of 1, so `Dimensions.get` is stubbed.
 */
export function simulateFontScale(fontScale) {
  if (fontScale === 1) {
    return;
  }
  document.body.style.textSizeAdjust = `${fontScale * 100}%`;
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
}
