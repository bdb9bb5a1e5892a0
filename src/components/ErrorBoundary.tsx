import { Component, type ReactNode } from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from './Button';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StateMessage } from './StateMessage';

type ErrorBoundaryState = { hasError: boolean };

/** A restart remounts `children`. The store is above it, so nothing is lost. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollContent>
          <StateMessage
            icon={TriangleAlert}
            title="Something went wrong"
            message="Your samples and counts in progress are kept."
          >
            <Button
              label="Restart"
              onPress={() => this.setState({ hasError: false })}
            />
          </StateMessage>
        </ScrollContent>
      </Screen>
    );
  }
}
