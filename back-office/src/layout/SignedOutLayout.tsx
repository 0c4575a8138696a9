/** The frame of the sign-in pages. With a session it redirects to the page that was asked for. */
import { Box, Button, Center, Group, Stack } from '@mantine/core';
import { LANGUAGE_NAMES } from '@ramal/core';
import { Languages } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation, type Location } from 'react-router';
import { useLocale, useSession } from '../hooks';
import { setLocale } from '../locales';
import { Brand } from './Brand';
import classes from './layout.module.css';

export function SignedOutLayout() {
  const { t } = useTranslation();
  const { token } = useSession();
  const { state }: Location<{ returnPath?: string } | null> = useLocation();
  const otherLocale = useLocale() === 'es' ? 'en' : 'es';

  if (token) {
    return <Navigate to={state?.returnPath ?? '/'} replace />;
  }
  return (
    <div className={classes.signedOut}>
      <header className={classes.hero}>
        <Brand />
        <Box visibleFrom="md">
          <span className={classes.heroPill}>{t('auth.backOffice')}</span>
          <p className={classes.heroTagline}>{t('auth.tagline')}</p>
        </Box>
      </header>
      <Stack component="main" p="lg" gap={0}>
        <Group justify="flex-end">
          <Button
            variant="subtle"
            lang={otherLocale}
            leftSection={<Languages size={18} />}
            onClick={() => setLocale(otherLocale)}
          >
            {LANGUAGE_NAMES[otherLocale]}
          </Button>
        </Group>
        <Center flex={1} pb="xl">
          <Box w="100%" maw="25rem">
            <Outlet />
          </Box>
        </Center>
      </Stack>
    </div>
  );
}
