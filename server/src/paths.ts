/** This module and the built bundle both sit one level below the workspace root. */
export const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);
export const BACK_OFFICE_BUILD_DIRECTORY = new URL(
  '../../back-office/dist/',
  import.meta.url,
);
