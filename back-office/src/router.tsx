import { createBrowserRouter, type RouteObject } from 'react-router';
import { SignedInLayout } from './layout/SignedInLayout';
import { SignedOutLayout } from './layout/SignedOutLayout';
import { SignInPage } from './pages/auth/SignInPage';
import { ErrorPage } from './pages/ErrorPage';
import { NotFoundPage } from './pages/NotFoundPage';

const SIGNED_OUT_ROUTES: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
];

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: NotFoundPage },

  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: ErrorPage,
      children: [
        { Component: SignedOutLayout, children: SIGNED_OUT_ROUTES },
        { Component: SignedInLayout, children: SIGNED_IN_ROUTES },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
