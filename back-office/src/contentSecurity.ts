/** Configures libraries for the server's content security policy. Import it before any other module. */
import { setNonce } from 'get-nonce';
import { config as configureZod } from 'zod';

const styleNonce =
  document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce ??
  '';

// Otherwise Zod probes for eval, which the browser reports as a violation.
configureZod({ jitless: true });
// For the style element that locks scrolling behind a dialog.
setNonce(styleNonce);

export function getStyleNonce(): string {
  return styleNonce;
}
