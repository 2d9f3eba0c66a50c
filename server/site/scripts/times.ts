/** Shows times in the reader's own zone. */
export const TIMES_SCRIPT = `
const localTime = new Intl.DateTimeFormat(undefined, {
  year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit', timeZoneName: 'short',
});

const showLocalTimes = (part) => {
  for (const time of part.querySelectorAll('time')) time.textContent = localTime.format(new Date(time.dateTime));
};
showLocalTimes(document);

for (const input of document.querySelectorAll('[type=datetime-local]:not([aria-invalid])')) {
  const explain = () => {
    const time = new Date(input.value + 'Z');
    input.nextElementSibling.textContent = isNaN(time) ? '' : 'For you: ' + localTime.format(time);
  };
  input.addEventListener('input', explain);
  explain();
}
`;
