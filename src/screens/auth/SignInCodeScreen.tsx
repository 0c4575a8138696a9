/** Signs in with the one-time code that was just e-mailed. */

import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/auth';
import { useServices } from '../../hooks';
import { useStartSession } from '../../hooks/useStartSession';
import type { AuthScreenProps } from '../../navigation/types';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const startSession = useStartSession();
  const { email } = route.params;

  return (
    <CodeStep
      title={t('auth.codeSignInTitle')}
      message={t('auth.codeSentIfKnown', { email })}
      submitLabel={t('auth.signIn')}
      submitCode={code =>
        startSession(device =>
          auth.signIn({ body: { email, code, ...device } }),
        )
      }
      resendCode={() => auth.requestSignInCode({ body: { email } })}
    />
  );
}
