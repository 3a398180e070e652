import { Component } from 'react';
import { ScreenFailure } from './ScreenFailure.js';

/** Replaces children that threw while rendering with a message and a button that remounts them. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFailure
        title="Something went wrong"
        message="Everything you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
