import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

const SHIMMER_DURATION_MS = 1200;

/** `children` are plain Views. The library reads their sizes from a style object, not an array. */
export function Skeleton({ baseColor, highlightColor, isAnimated, children }) {
  return (
    <SkeletonPlaceholder
      backgroundColor={baseColor}
      highlightColor={highlightColor}
      speed={isAnimated ? SHIMMER_DURATION_MS : 0}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
