import { Component } from 'react';
import { t } from '../../i18n/translate';
import { isOffline } from '../../live/connection';
import { forgetIdleEntries } from '../../stores/createQuery';
import { Hint } from './Hint';

/** Keeps an error in its children from taking the whole app. `frame` wraps the apology. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  retry = () => {
    if (!isOffline()) forgetIdleEntries();
    this.setState({ hasCrashed: false });
  };

  render() {
    const { children, frame = (apology) => apology } = this.props;
    if (!this.state.hasCrashed) return children;
    return frame(
      <Hint
        role="alert"
        icon="alert-circle-outline"
        message={`${t('errors.crashTitle')}. ${t('errors.crashDetail')}`}
        action={{ label: t('actions.retry'), onPress: this.retry }}
      />,
    );
  }
}
