import { html } from 'hono/html';
import { z } from 'zod';
import { visibleLine } from '@/services/core/remix/title';
import type { RequestContext } from '../Backend';
import { RequestError } from '../RequestError';
import type { Markup } from './layout';

/** What was typed, and what is wrong with it. An error under the empty name is the whole form's. */
export interface Form {
  values: Record<string, string | undefined>;
  errors: Record<string, string | undefined>;
}

export const BLANK_FORM: Form = { values: {}, errors: {} };

export class FieldError extends Error {
  constructor(
    readonly field: string,
    message: string,
    /** Values that the form takes when it is shown again. */
    readonly values: Form['values'] = {},
  ) {
    super(message);
  }
}

const cleanText = (clean: (text: string) => string) => (maxLength: number, whenEmpty?: string) =>
  z
    .string()
    .default('')
    .transform((text) => clean(text).trim())
    .pipe(
      z
        .string()
        .min(whenEmpty ? 1 : 0, whenEmpty)
        .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`),
    );

/** Text fields, required if there is a message for an empty one. Pasted control characters are dropped. */
export const line = cleanText(visibleLine);
export const paragraphs = cleanText((text) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, ''));

export const readFields = async (c: RequestContext): Promise<Record<string, string>> =>
  Object.fromEntries(new URLSearchParams(await c.req.text()));

/** Runs `act` on a valid post. Otherwise, or if `act` refuses, shows the form again with all that was typed. */
export async function handleForm<Schema extends z.ZodType>(
  c: RequestContext,
  schema: Schema,
  page: (form: Form) => Markup,
  act: (data: z.output<Schema>) => Promise<Response>,
): Promise<Response> {
  const values = await readFields(c);
  const parsed = schema.safeParse(values);
  if (!parsed.success) {
    // Reversed, so that a field shows the first of its errors.
    const errors = parsed.error.issues.map(({ path, message }) => [path.join(), message]).reverse();
    return c.html(page({ values, errors: Object.fromEntries(errors) }), 400);
  }

  try {
    return await act(parsed.data);
  } catch (error) {
    if (error instanceof FieldError)
      return c.html(
        page({ values: { ...values, ...error.values }, errors: { [error.field]: error.message } }),
        400,
      );
    if (!(error instanceof RequestError)) throw error;
    return c.html(page({ values, errors: { '': error.message } }), error.status, error.headers);
  }
}

export const formError = ({ errors }: Form) =>
  errors[''] && html`<p class="notice error" role="alert">${errors['']}</p>`;

interface Field {
  name: string;
  label: string;
  type?: 'text' | 'email' | 'password' | 'number' | 'datetime-local';
  /** Makes it a text area. */
  rows?: number;
  hint?: string;
  autocomplete?: string;
  optional?: boolean;
}

export function field(
  form: Form,
  { name, label, type = 'text', rows, hint, autocomplete = 'on', optional }: Field,
) {
  const error = form.errors[name];
  const value = type === 'password' ? '' : (form.values[name] ?? '');
  const attributes = html`id="${name}" name="${name}" autocomplete="${autocomplete}"
  aria-describedby="${name}-note" ${!optional && 'required'} ${error && html`aria-invalid="true" autofocus`}`;
  return html`<div class="field">
    <label class="legend" for="${name}">${label}</label>
    ${
      rows
        ? html`<textarea ${attributes} rows="${rows}">${value}</textarea>`
        : html`<input ${attributes} type="${type}" value="${value}" />`
    }
    <p id="${name}-note" class="small ${error ? 'error' : 'muted'}">${error ?? hint}</p>
  </div>`;
}
