/** The frame of every signed-in page. Without a session it redirects to sign-in. */
import { Button, Center, Loader } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, useLocation } from 'react-router';
import { services } from '../api';
import { QueryState } from '../components';
import { useSession } from '../hooks';
import { AccountContext } from '../hooks/useAccount';
import classes from './layout.module.css';
import { Sidebar } from './Sidebar';

export function SignedInLayout() {
  const { t } = useTranslation();
  const { token, endReason } = useSession();
  const { pathname, search } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  const accountQuery = useQuery({
    queryKey: ['account'],
    queryFn: () => services.account.getAccount(),
    enabled: token !== null,
  });

  useDidUpdate(() => {
    window.scrollTo(0, 0);
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  if (!token) {
    const returnPath = endReason === 'signed_out' ? '/' : pathname + search;
    return <Navigate to="/sign-in" state={{ returnPath }} replace />;
  }
  if (!accountQuery.data) {
    return (
      <Center component="main" h="100dvh">
        <QueryState query={accountQuery} skeleton={<Loader />}>
          {() => null}
        </QueryState>
      </Center>
    );
  }
  return (
    <AccountContext value={accountQuery.data}>
      <div className={classes.shell}>
        <Button
          className={classes.skipLink}
          variant="light"
          onClick={() => mainRef.current?.focus()}
        >
          {t('navigation.skipToContent')}
        </Button>
        <Sidebar />
        <main ref={mainRef} tabIndex={-1} className={classes.main}>
          <Outlet />
        </main>
      </div>
    </AccountContext>
  );
}
