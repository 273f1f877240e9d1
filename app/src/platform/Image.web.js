/** A browser loads and caches pictures itself, so the web build leaves expo-image out. */
export function Image({ source, accessibilityLabel, contentFit, recyclingKey, onError, style }) {
  return (
    <img
      key={recyclingKey}
      loading="lazy"
      src={source.uri}
      alt={accessibilityLabel}
      onError={onError}
      style={{ ...style, width: '100%', height: '100%', objectFit: contentFit }}
    />
  );
}
