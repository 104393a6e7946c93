import type { Challenge } from '@tele/contract/auth';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useLanguage, useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { Slot } from '../../runtime/Slot';
import { useAsyncAction } from '../../runtime/use-async-action';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { AuthLayout } from './AuthLayout';
import { CodeScreen } from './CodeScreen';
import { useAuth } from './context';
import { PasswordField } from './PasswordField';
import { SignInErrorBanner } from './SignInErrorBanner';
import { authStrings } from './strings';

export function SignInScreen({ hasSessionExpired }: { hasSessionExpired: boolean }): ReactElement {
  const auth = useAuth();
  const language = useLanguage();
  const strings = useStrings(authStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const [identifier, setIdentifier] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [challenge, setChallenge] = useState<Challenge>();
  const [isCodeResent, setIsCodeResent] = useState(false);
  const passwordInput = useRef<TextInputInstance>(null);

  const signIn = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (identifier.trim() === '' || password === '') return;
    setChallenge(await auth.startSignIn({ identifier, password, language }));
    setIsCodeResent(challenge !== undefined);
  });

  function getRequiredError(value: string): string | undefined {
    return hasSubmitted && value === '' ? formatErrorCode('required') : undefined;
  }

  if (challenge) {
    return (
      <CodeScreen
        key={challenge.challengeId}
        challenge={challenge}
        password={password}
        resend={signIn}
        isCodeResent={isCodeResent}
        onBack={() => setChallenge(undefined)}
      />
    );
  }
  return (
    <AuthLayout title={strings.signIn} description={strings.audience}>
      {hasSessionExpired && <Banner tone="accent" message={strings.sessionExpired} />}
      <TextField
        label={strings.identifier}
        value={identifier}
        error={getRequiredError(identifier.trim())}
        onChangeText={setIdentifier}
        autoCapitalize="none"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => (password === '' ? passwordInput.current?.focus() : signIn.run())}
      />
      <PasswordField
        ref={passwordInput}
        label={strings.password}
        value={password}
        error={getRequiredError(password)}
        onChangeText={setPassword}
        onSubmitEditing={() => signIn.run()}
      />
      <SignInErrorBanner action={signIn} />
      <Button label={strings.continue} isPending={signIn.isPending} onPress={signIn.run} />
      <Slot name="signInAction" props={{ identifier }} />
    </AuthLayout>
  );
}
