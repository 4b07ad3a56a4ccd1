import ErrorBoundary from '../components/ErrorBoundary';
import { FormStatusProvider } from '../utils/formStatus';

/** A navigator's `screenLayout`: a crash stays within its screen, and the rest keeps working. */
export const guardScreen = ({ navigation, children }) => {
  const canGoBack = navigation.canGoBack();
  return (
    <ErrorBoundary
      recovery={canGoBack ? 'Go back' : 'Try again'}
      onRecover={canGoBack ? () => navigation.goBack() : undefined}
    >
      <FormStatusProvider>{children}</FormStatusProvider>
    </ErrorBoundary>
  );
};
