import { Component, type ReactNode } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Spotlight } from '@/components/ui/Spotlight';

interface State {
  hasError: boolean;
}

/** Recovers from a render error by mounting the navigator afresh. The store is unaffected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen isCentered>
        <Spotlight
          picture={PICTURES.toolbox}
          headingLevel={1}
          isAlert
          title="Something went wrong"
          message="Your saved adventures and notes are safe."
        >
          <Button label="Back to Today" onPress={() => this.setState({ hasError: false })} />
        </Spotlight>
      </Screen>
    );
  }
}
