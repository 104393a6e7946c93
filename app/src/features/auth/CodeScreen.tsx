import { oneTimeCodeSchema, type Challenge } from '@tele/contract/auth';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useAsyncAction, type AsyncAction } from '../../runtime/use-async-action';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { AuthLayout } from './AuthLayout';
import { CodeField } from './CodeField';
import { useAuth } from './context';
import { SignInErrorBanner } from './SignInErrorBanner';
import { authErrorLabels, authStrings } from './strings';

interface Props {
  challenge: Challenge;
  /** A browser encrypts the credentials with it. */
  password: string;
  resend: AsyncAction<[]>;
  isCodeResent: boolean;
  onBack: () => void;
}

export function CodeScreen(props: Props): ReactElement {
  const { challenge, password, resend, isCodeResent, onBack } = props;
  const auth = useAuth();
  const strings = useStrings(authStrings);
  const common = useStrings(commonStrings);
  const errorLabels = useStrings(authErrorLabels);
  const [code, setCode] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  const verification = useAsyncAction(async () => {
    const { success } = oneTimeCodeSchema.safeParse(code);
    setIsMalformed(!success);
    if (success) await auth.completeSignIn({ challengeId: challenge.challengeId, code, password });
  });

  return (
    <AuthLayout title={strings.codeTitle} description={strings.codeSources[challenge.method]}>
      {isCodeResent && !resend.error && <Banner tone="accent" message={strings.codeResent} />}
      <CodeField
        value={code}
        error={isMalformed ? errorLabels.sixDigits : undefined}
        onChangeText={setCode}
        autoFocus
        onSubmitEditing={() => verification.run()}
      />
      <SignInErrorBanner action={resend} />
      <SignInErrorBanner action={verification} />
      <Button
        label={strings.signIn}
        isPending={verification.isPending}
        onPress={verification.run}
      />
      <Row canWrap>
        <Button label={common.back} variant="plain" isFlexible onPress={onBack} />
        {challenge.method !== 'totp' && (
          <Button
            label={strings.resendCode}
            variant="plain"
            isFlexible
            isPending={resend.isPending}
            onPress={resend.run}
          />
        )}
      </Row>
    </AuthLayout>
  );
}
