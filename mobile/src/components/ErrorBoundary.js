import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { reportCrash } from '../services/crashReports';
import { colors, spacing } from '../theme';
import EmptyState from './EmptyState';

/** Turns a crash in a screen into a way back. React offers this to classes alone. */
class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  recover = () => {
    this.props.onRecover?.();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your saved matches are safe."
          action={{ label: this.props.recovery, onPress: this.recover }}
        />
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing[16] },
});

export default ErrorBoundary;
