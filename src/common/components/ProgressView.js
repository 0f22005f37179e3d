import { View } from 'react-native';

/** Presents its children to screen readers as one progress bar. `fraction` is 0 to 1, or null while unknown. */
export function ProgressView({ label, fraction, ...viewProps }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction === null ? undefined : Math.floor(fraction * 100)}
      {...viewProps}
    />
  );
}
