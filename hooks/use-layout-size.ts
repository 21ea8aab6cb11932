import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. Both sizes are 0 until its first layout. */
export function useLayoutSize() {
  const [widthPt, setWidthPt] = useState(0);
  const [heightPt, setHeightPt] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0, and keeps its previous layout.
    if (layout.width === 0) return;
    setWidthPt(layout.width);
    setHeightPt(layout.height);
  }

  return { widthPt, heightPt, isLandscape: widthPt > heightPt, onLayout: handleLayout };
}
