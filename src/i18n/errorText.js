/** Words for a failure, from its code and values. */
export const errorText = (t, { code, values }) =>
  t([`errors:${code}`, 'errors:unknown'], { ...values, context: values?.kind });
