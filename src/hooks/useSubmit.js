import { useErrorText } from './useErrorText.js';

/**
 * Submits a react-hook-form form through `action`. A failure shows beside the
 * field that `fieldFor` names for it, and otherwise as `failure`.
 */
export function useSubmit(
  { handleSubmit, setError, formState },
  action,
  fieldFor,
) {
  const errorText = useErrorText();
  const send = handleSubmit(async values => {
    try {
      await action(values);
    } catch (error) {
      setError(
        fieldFor?.(error) ?? 'root',
        { message: errorText(error) },
        { shouldFocus: true },
      );
    }
  });
  const busy = formState.isSubmitting;
  return {
    busy,
    submit: () => busy || send(),
    failure: formState.errors.root?.message,
  };
}
