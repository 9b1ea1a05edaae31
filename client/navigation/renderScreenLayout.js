import { ErrorBoundary } from "react-error-boundary";
import { Button, ErrorScreen } from "../components";

/** The `screenLayout` of every navigator: a screen that throws shows a retry state. */
export const renderScreenLayout = ({ navigation, children }) => (
  <ErrorBoundary
    fallbackRender={({ resetErrorBoundary }) => (
      <ErrorScreen
        title="This screen didn't open"
        message="Everything you saved is still on this phone."
        onRetry={resetErrorBoundary}
      >
        {navigation.canGoBack() && (
          <Button
            variant="text"
            label="Go back"
            onPress={() => navigation.goBack()}
          />
        )}
      </ErrorScreen>
    )}
  >
    {children}
  </ErrorBoundary>
);
