import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAccount, useCompleteSignIn } from '../../auth';
import { Column, EmptyState, getErrorMessage, StackScreen, Text } from '../../components';

const returnToWelcome = () => router.dismissTo('/welcome');

function SignInProgress({ code, state }) {
  const { mutate, error } = useCompleteSignIn();

  useEffect(() => {
    mutate({ code, state });
  }, [mutate, code, state]);

  if (!error) {
    return (
      <StackScreen onBack={null}>
        <Column flex={1} gap="lg" align="center" style={styles.centered}>
          <ActivityIndicator aria-label="Signing you in" size={32} />
          <Text muted>Signing you in…</Text>
        </Column>
      </StackScreen>
    );
  }

  const isRefused = error.status >= 400 && error.status < 500;
  return (
    <StackScreen onBack={returnToWelcome} offlineMessage="Offline. Reconnect to finish signing in.">
      <EmptyState
        icon="account-alert-outline"
        title="We couldn’t sign you in"
        message={getErrorMessage(error)}
        actionLabel={isRefused ? 'Start again' : 'Retry'}
        onAction={isRefused ? returnToWelcome : () => mutate({ code, state })}
      />
    </StackScreen>
  );
}

/** The target of the sign-in pages' redirect, also when that redirect launches the app. */
export function SignInCallbackScreen() {
  const { code, state } = useLocalSearchParams();
  return useAccount() ? <Redirect href="/" /> : <SignInProgress code={code} state={state} />;
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
