// For views whose touches are a gesture's business.
import { Platform, type GestureResponderEvent } from 'react-native';

/** A browser follows a tap with a click, which would act again or land on the sheet that the tap has just opened. */
export const preventClick = (event: GestureResponderEvent) => event.cancelable && event.preventDefault();

/** Props for a surface of a gesture. Unless it listens for clicks, Chromium gives a touch near its edge to the nearest button. */
export const gestureSurface = { onTouchEnd: preventClick, onClick: Platform.select({ web: () => {} }) };

/** Props that hear a screen reader's activation. In a browser that is a click which no button made. */
export const activatedBy = (activate: () => void) => ({
  onAccessibilityTap: activate,
  onClick: Platform.select({
    web: ({ nativeEvent }: GestureResponderEvent) =>
      'detail' in nativeEvent && nativeEvent.detail === 0 && activate(),
  }),
});
