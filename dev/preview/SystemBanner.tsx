/** Shows what a phone displays outside the app: a notification or the share sheet. */

import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from '../../src/hooks/useStore';
import { device } from './deviceState';

const VISIBLE_DURATION_MS = 6_000;

export function SystemBanner() {
  const banner = useStore(device.banner);

  useEffect(() => {
    const timeout = setTimeout(
      () => device.banner.setValue(null),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [banner]);

  return (
    banner &&
    createPortal(
      <aside className="system-banner" aria-label="System banner">
        <strong>{banner.title}</strong>
        {banner.body}
        {banner.onPress && <button onClick={banner.onPress}>Open</button>}
      </aside>,
      document.body,
    )
  );
}
