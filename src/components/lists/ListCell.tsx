import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef, JSX } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

export interface ListCellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * Layout events are asynchronous, and FlashList throws on one whose `index` has left the data:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): JSX.Element {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}
