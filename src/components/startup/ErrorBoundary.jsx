import { Component } from 'react';
import { ServicesContext } from '../../context/ServicesContext';

export default class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.logger.logError(error);
  }

  render() {
    return this.state.hasError ? this.props.fallback : this.props.children;
  }
}
