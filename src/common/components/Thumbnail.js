import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { hasThumbnail } from '../../catalogue/thumbnails';
import { useApp } from '../AppContext';
import { KIND_ICONS, radius, useColors } from '../theme';
import { Icon } from './Icon';

const TINT_ALPHA = '1F';

function getBoxStyle(size) {
  return {
    width: size,
    height: size,
    borderRadius: size > 40 ? radius.md : radius.sm,
  };
}

export function KindIcon({ kind, icon = KIND_ICONS[kind], size = 36, style }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        getBoxStyle(size),
        { backgroundColor: colors[kind] + TINT_ALPHA },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={Math.min(Math.round(size * 0.56), 44)}
        color={kind}
      />
    </View>
  );
}

function useThumbnailUri(catalogueId, entry) {
  const { thumbnailLoader } = useApp();
  const [result, setResult] = useState(null);
  const isAvailable = catalogueId !== null && hasThumbnail(entry);
  const cachedUri = isAvailable
    ? thumbnailLoader.getCachedUri(catalogueId, entry)
    : null;
  const uri = result?.entry === entry ? result.uri : cachedUri;
  const isNeeded = isAvailable && result?.entry !== entry && cachedUri === null;

  useEffect(() => {
    if (isNeeded) {
      return thumbnailLoader.requestThumbnail(catalogueId, entry, loadedUri =>
        setResult({ entry, uri: loadedUri }),
      );
    }
  }, [thumbnailLoader, catalogueId, entry, isNeeded]);

  function handleError() {
    thumbnailLoader.evictUri(catalogueId, entry);
    setResult({ entry, uri: null });
  }

  return { uri, handleError };
}

/** The entry's picture or poster, else its kind icon. A null `catalogueId` requests nothing. */
export function Thumbnail({ catalogueId, entry, size = 36, style }) {
  const { uri, handleError } = useThumbnailUri(catalogueId, entry);
  if (uri === null) {
    return <KindIcon kind={entry.kind} size={size} style={style} />;
  }
  return (
    <View aria-hidden style={[styles.box, getBoxStyle(size), style]}>
      <Image
        testID="thumbnail"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        onError={handleError}
      />
      {entry.kind === 'video' && (
        <Icon
          name="play-circle"
          size={Math.min(size / 2, 36)}
          color="onHeader"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
