import { createBrowserRouter, type RouteObject } from 'react-router';
import { SignedInLayout } from './layout/SignedInLayout';
import { SignedOutLayout } from './layout/SignedOutLayout';
import { AuditLogPage } from './pages/audit/AuditLogPage';
import { ActivationPage } from './pages/auth/ActivationPage';
import { ForgotPasswordPage } from './pages/auth/ForgotPasswordPage';
import { SignInPage } from './pages/auth/SignInPage';
import { BusinessPage } from './pages/businesses/BusinessPage';
import { DistributorsPage } from './pages/businesses/DistributorsPage';
import { CatalogPage } from './pages/catalog/CatalogPage';
import { ImportCatalogPage } from './pages/catalog/ImportCatalogPage';
import { DeletionRequestsPage } from './pages/deletionRequests/DeletionRequestsPage';
import { DepositsPage } from './pages/deposits/DepositsPage';
import { ErrorPage } from './pages/ErrorPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OverviewPage } from './pages/overview/OverviewPage';
import { ReconciliationPage } from './pages/reconciliation/ReconciliationPage';
import { StatementPage } from './pages/reconciliation/StatementPage';
import { UploadStatementPage } from './pages/reconciliation/UploadStatementPage';
import { SalePage } from './pages/sales/SalePage';
import { SalesPage } from './pages/sales/SalesPage';

const SIGNED_OUT_ROUTES: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
  { path: 'forgot-password', Component: ForgotPasswordPage },
  { path: 'activate', Component: ActivationPage },
];

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: OverviewPage },
  { path: 'distributors', Component: DistributorsPage },
  { path: 'distributors/:id', Component: BusinessPage },
  { path: 'deposits', Component: DepositsPage },
  { path: 'deletion-requests', Component: DeletionRequestsPage },
  { path: 'audit-log', Component: AuditLogPage },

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
