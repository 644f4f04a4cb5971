import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { CallError, messageOf } from './CallError';

/**
 * Puts a failed save on a form: each field's error beside its field, and anything else in `errors.root`.
 * `prefix` is dropped from the server's paths, for a form that edits a nested part of the body.
 */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
  prefix = '',
): void {
  const fields = Object.entries(error instanceof CallError ? error.fields : {});
  const values = form.getValues();
  const unplaced = fields.length > 0 ? [] : [messageOf(error)];
  for (const [path, message] of fields) {
    const name = path.startsWith(prefix) ? path.slice(prefix.length) : path;
    if (get(values, name) === undefined) unplaced.push(message);
    else form.setError(name as Path<Values>, { type: 'server', message });
  }
  if (unplaced.length > 0) form.setError('root', { type: 'server', message: unplaced[0] });
}
