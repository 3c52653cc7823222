import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { reportScrollOffset } from '@/lib/foreignViews';

// When enabled, FlashList shifts the scroll offset whenever a search reorders the rows.
const DISABLED_POSITION_TRACKING = { disabled: true };
const MAX_HIDDEN_ROW_COUNT = 50;

export function List<T>({ onEndReached, ...props }: FlashListProps<T>) {
  const listRef = useRef<FlashListRef<T>>(null);
  useScrollToTop(listRef);
  const isFocused = useIsFocused();
  // A browser measures the rows of an inactive screen as 0 high, so FlashList would render them all.
  const isSuspended =
    Platform.OS === 'web' && !isFocused && (props.data?.length ?? 0) > MAX_HIDDEN_ROW_COUNT;
  useEffect(() => {
    if (isFocused) reportScrollOffset(listRef.current?.getScrollableNode());
  }, [isFocused]);

  return (
    <Activity mode={isSuspended ? 'hidden' : 'visible'}>
      <FlashList
        ref={listRef}
        maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
        keyboardShouldPersistTaps="handled"
        // A browser would also blur the field when a search changes the scroll offset.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onEndReached={isFocused ? onEndReached : undefined}
        // Measures the rows again when the screen gains focus.
        extraData={isFocused}
        {...props}
      />
    </Activity>
  );
}
