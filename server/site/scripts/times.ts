const localTime = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

export function showLocalTimes(part: ParentNode): void {
  for (const time of part.querySelectorAll('time'))
    time.textContent = localTime.format(new Date(time.dateTime));
}

/** Shows times in the reader's own zone. */
export function startTimes(): void {
  showLocalTimes(document);

  for (const input of document.querySelectorAll<HTMLInputElement>(
    '[type=datetime-local]:not([aria-invalid])',
  )) {
    const explain = () => {
      const time = new Date(input.value + 'Z');
      input.nextElementSibling!.textContent = isNaN(time.getTime())
        ? ''
        : 'For you: ' + localTime.format(time);
    };
    input.addEventListener('input', explain);
    explain();
  }
}
