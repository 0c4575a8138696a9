export const navigation = {
  "overview": "Overview",
  "distributors": "Distributors",
  "deposits": "Deposits",
  "catalog": "Catalog",
  "sales": "Sales",
  "reconciliation": "Reconciliation",
  "deletionRequests": "Deletion requests",
  "auditLog": "Audit log",
  "sections": "Sections",
  "skipToContent": "Skip to content",
  "admin": "Network admin",
  "language": "Language",
  "appearance": "Appearance",
  "colorSchemes": {
    "auto": "Same as the device",
    "light": "Light",
    "dark": "Dark"
  },
  "signOut": "Sign out",
  "notFound": "Page not found",
  "notFoundHint": "This address leads nowhere. It may be mistyped.",
  "goToOverview": "Go to Overview",
  "pageFailed": "This page stopped working",
  "pageFailedHint": "Nothing that you confirmed was lost. Reload to continue.",
  "reload": "Reload"
} as const;
