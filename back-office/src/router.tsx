import { createBrowserRouter, type RouteObject } from 'react-router';
import { SignedInLayout } from './layout/SignedInLayout';
import { SignedOutLayout } from './layout/SignedOutLayout';
import { SignInPage } from './pages/auth/SignInPage';
import { CatalogPage } from './pages/catalog/CatalogPage';
import { ImportCatalogPage } from './pages/catalog/ImportCatalogPage';
import { ErrorPage } from './pages/ErrorPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { ReconciliationPage } from './pages/reconciliation/ReconciliationPage';
import { StatementPage } from './pages/reconciliation/StatementPage';
import { UploadStatementPage } from './pages/reconciliation/UploadStatementPage';
import { SalePage } from './pages/sales/SalePage';
import { SalesPage } from './pages/sales/SalesPage';

const SIGNED_OUT_ROUTES: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
];

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: NotFoundPage },

  { path: 'catalog', Component: CatalogPage },
  { path: 'catalog/import', Component: ImportCatalogPage },
  { path: 'sales', Component: SalesPage },
  { path: 'sales/:id', Component: SalePage },
  { path: 'reconciliation', Component: ReconciliationPage },
  { path: 'reconciliation/new', Component: UploadStatementPage },
  { path: 'reconciliation/:id', Component: StatementPage },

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
