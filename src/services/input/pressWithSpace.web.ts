/** React Native Web lets Space press only buttons. */
const OTHER_PRESSABLES = 'div[role=switch], div[role=radio], div[role=checkbox]';

/** Makes Space work switches and choices, as it does everywhere else on the web. */
export function pressWithSpace(): void {
  addEventListener('keydown', (event) => {
    const { key, target, repeat, defaultPrevented } = event;
    if (key !== ' ' || defaultPrevented) return;
    if (!(target instanceof HTMLElement) || !target.matches(OTHER_PRESSABLES)) return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
