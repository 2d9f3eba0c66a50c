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

const toMinute = (time: Date) => time.toISOString().slice(0, 'yyyy-mm-ddThh:mm'.length);
const isValid = (time: Date) => time.getUTCFullYear() <= 9999;

/** The server writes and reads the field in UTC. In between, it is in the operator's own zone. */
function typeInOwnZone(input: HTMLInputElement): void {
  const given = new Date(`${input.defaultValue}Z`);
  if (isValid(given))
    input.defaultValue = toMinute(new Date(given.getTime() - given.getTimezoneOffset() * 60_000));
  const zone = localTime.resolvedOptions().timeZone.split('/').at(-1)!.replaceAll('_', ' ');
  for (const label of input.labels!) label.textContent = label.textContent.replace('(UTC)', `(${zone} time)`);

  input.form!.addEventListener('formdata', ({ formData }) => {
    // When clocks go back, an hour comes twice. A field that was left alone keeps the one that it had.
    const time = input.value === input.defaultValue ? given : new Date(input.value);
    if (isValid(time)) formData.set(input.name, toMinute(time));
  });
}

/** Shows and takes times in the reader's own zone. */
export function startTimes(): void {
  showLocalTimes(document);
  document.querySelectorAll<HTMLInputElement>('[type=datetime-local]').forEach(typeInOwnZone);
}
