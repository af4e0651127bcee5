import { useTranslation } from 'react-i18next';

/** Turns one of the protocol's rules, which the server also applies, into a form's. */
export function useRule(findProblem, limits) {
  const { t } = useTranslation('errors');
  return {
    validate(typed) {
      const problem = findProblem(typed);
      return problem && t(problem, limits);
    },
  };
}
