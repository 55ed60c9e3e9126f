import { useState } from "react";
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native";

const NEAR = 48;
const FAR = 320;

interface ChatScroll {
  attach: (list: ScrollView | null) => void;
  listProps: ScrollViewProps;
  /** For the last item, which must end where the list ends. */
  onLastLayout: (event: LayoutChangeEvent) => void;
  follow: () => void;
  /** Call before adding items at the top. */
  keepPlace: () => void;
}

function createChatScroll(onAway: (away: boolean) => void): ChatScroll {
  const height = { content: 0, window: 0, last: 0 };
  let list: ScrollView | null = null;
  let offset = 0;
  let following = true;
  let keepingPlace = false;

  const restingOffset = (): number =>
    Math.max(0, height.content - Math.max(height.window, height.last));

  function scrollTo(y: number): void {
    offset = y;
    list?.scrollTo({ y, animated: false });
  }

  // Scrolling a list that is not yet measured would only force an early layout.
  function settle(): void {
    if (following && height.content > 0) scrollTo(restingOffset());
  }

  // A tab that is out of sight measures 0, which says nothing about its content.
  const listProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onContentSizeChange(_width, content) {
      if (content === 0) return;
      const growth = content - height.content;
      height.content = content;
      if (keepingPlace) scrollTo(offset + growth);
      else settle();
      keepingPlace = false;
    },
    onLayout({ nativeEvent: { layout } }) {
      if (layout.height === 0) return;
      const loss = height.window - layout.height;
      height.window = layout.height;
      // When the keyboard rises, what was just above the field stays just above it.
      if (loss > 0) scrollTo(Math.max(0, Math.min(offset + loss, height.content - height.window)));
      else settle();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const resized =
        Math.abs(contentSize.height - height.content) > 1 ||
        Math.abs(layoutMeasurement.height - height.window) > 1;
      if (keepingPlace || resized) return;
      offset = contentOffset.y;
      following = Math.abs(offset - restingOffset()) < NEAR;
      onAway(offset < restingOffset() - FAR);
    },
  };

  return {
    listProps,
    attach(attached) {
      list = attached;
    },
    onLastLayout({ nativeEvent: { layout } }) {
      if (layout.height === 0) return;
      height.last = layout.height;
      settle();
    },
    follow() {
      following = true;
      settle();
    },
    keepPlace() {
      [keepingPlace, following] = [true, false];
    },
  };
}

/**
 * Follows the last item as it grows, but never past its first line: a long reply is read from
 * its start. Scrolling stops the following until the reader returns. `away` is well back.
 */
export function useChatScroll(): ChatScroll & { away: boolean } {
  const [away, setAway] = useState(false);
  const [scroll] = useState(() => createChatScroll(setAway));
  return { ...scroll, away };
}
