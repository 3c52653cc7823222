import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity } from 'react';
import { Platform } from 'react-native';

// Left on, FlashList shifts the rows whenever a search reorders them.
const NO_POSITION_KEEPING = { disabled: true };

export function List<T>(props: FlashListProps<T>) {
  // A browser measures the rows of a covered screen as 0 high, so FlashList would draw all of them.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <FlashList
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </Activity>
  );
}
