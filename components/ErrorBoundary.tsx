import {Component, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../i18n/commonMessages';
import {defineScopedMessages} from '../i18n/messages';
import {useNavigator} from '../services/navigator';
import {useRuntime} from '../store/runtime';
import {recordCrash} from '../sync/crashReports';
import {Button} from './Button';
import {Disc} from './cover/Disc';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

const messages = defineScopedMessages('errorBoundary', {
  title: 'The needle skipped',
  body: 'This screen hit a problem, but your records are safe. Riffle sends us a report with nothing from your shelf in it.',
});

interface RecoveryScreenProps {
  isTabRoot?: boolean;
  onRetry: () => void;
}

function RecoveryScreen({isTabRoot, onRetry}: RecoveryScreenProps) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <Screen>
      <EmptyState
        art={<Disc size={128} />}
        title={formatMessage(messages.title)}
        body={formatMessage(messages.body)}>
        <Button label={formatMessage(commonMessages.retry)} onPress={onRetry} />
        {!isTabRoot && (
          <Button
            variant="secondary"
            label={formatMessage(commonMessages.close)}
            onPress={() => navigator.close()}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  /** The first screen of a tab cannot be closed. */
  isTabRoot?: boolean;
  children: ReactNode;
}

interface BoundaryProps extends ErrorBoundaryProps {
  onError: (error: unknown) => void;
}

class Boundary extends Component<BoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen
        isTabRoot={this.props.isTabRoot}
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}

/** Reports a screen's render error and shows a recovery screen instead. */
export function ErrorBoundary(props: ErrorBoundaryProps) {
  const runtime = useRuntime();
  return (
    <Boundary
      {...props}
      onError={error => recordCrash(runtime, error, 'render')}
    />
  );
}
