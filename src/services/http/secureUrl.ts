import { ApiError } from '@ramal/core';

/** Throws `https_required` unless `url` uses `scheme`. */
export function assertSecureUrl(url: string, scheme: 'https' | 'wss'): void {
  if (!url.toLowerCase().startsWith(`${scheme}://`)) {
    throw new ApiError(
      'https_required',
      `The URL must start with ${scheme}://, but is "${url}"`,
    );
  }
}
