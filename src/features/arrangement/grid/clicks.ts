// For views whose touches are a gesture's business.
import { Platform, type GestureResponderEvent } from 'react-native';

/** A browser follows a tap with a click, which would act again or land on the sheet that the tap has just opened. */
export const preventClick = (event: GestureResponderEvent) => event.cancelable && event.preventDefault();

/** Props that hear a screen reader's activation. In a browser that is a click which no button made. */
export const activatedBy = (activate: () => void) => ({
  onAccessibilityTap: activate,
  onClick: Platform.select({
    web: ({ nativeEvent }: GestureResponderEvent) =>
      'detail' in nativeEvent && nativeEvent.detail === 0 && activate(),
  }),
});
