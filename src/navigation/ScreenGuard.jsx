import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { Page } from '../components/ui/Page.jsx';
import { RenderFailure } from '../components/ui/RenderFailure.jsx';

const FailedPage = failure => (
  <Page>
    <RenderFailure {...failure} />
  </Page>
);

/** Keeps a screen's render errors from taking the app down. */
export function ScreenGuard({ children }) {
  const queryClient = useQueryClient();
  // A bad answer is the likeliest cause, so trying again asks afresh.
  const forgetAnswers = () => queryClient.removeQueries({ type: 'inactive' });
  return (
    <ErrorBoundary FallbackComponent={FailedPage} onReset={forgetAnswers}>
      {children}
    </ErrorBoundary>
  );
}
