/** Signs in with the one-time code that was just e-mailed. */

import { useTranslation } from 'react-i18next';
import { CodeEntry, StepScreen } from '../../components/auth';
import { useServices } from '../../hooks';
import { useStartSession } from '../../hooks/useStartSession';
import type { AuthScreenProps } from '../../navigation/types';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const startSession = useStartSession();
  const { email } = route.params;

  return (
    <StepScreen
      title={t('auth.codeSignInTitle')}
      heading={t('auth.checkEmail')}
      message={t('auth.codeSentIfKnown', { email })}
    >
      <CodeEntry
        submitLabel={t('auth.signIn')}
        submitCode={code =>
          startSession(device =>
            auth.signIn({ body: { email, code, ...device } }),
          )
        }
        resendCode={() => auth.requestSignInCode({ body: { email } })}
      />
    </StepScreen>
  );
}
