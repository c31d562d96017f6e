import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {FilledButton} from './button';
import {ScreenContainer} from './screen_container';
import {StatusPage} from './status_page';

export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ScreenContainer>
        <StatusPage
          icon={TriangleAlert}
          message="This screen couldn’t be shown. Your notes are still on this phone."
          title="Something went wrong">
          <FilledButton
            label="Back to notes"
            onPress={() => this.setState({hasFailed: false})}
          />
        </StatusPage>
      </ScreenContainer>
    );
  }
}
