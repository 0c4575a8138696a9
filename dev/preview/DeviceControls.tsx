/** The phone's system switches. A popover, so that it renders outside the phone's frame. */

import { useStore } from '../../src/hooks/useStore';
import { device } from './deviceState';

export function DeviceControls() {
  const isAirplaneMode = useStore(device.isAirplaneMode);
  const permission = useStore(device.notificationPermission);
  return (
    <aside
      ref={element => element?.showPopover()}
      popover="manual"
      className="device-controls"
      aria-label="Device controls"
    >
      <label>
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={({ target }) =>
            device.isAirplaneMode.setValue(target.checked)
          }
        />
        Airplane mode
      </label>
      <label>
        <input
          type="checkbox"
          checked={permission === 'denied'}
          onChange={({ target }) =>
            device.notificationPermission.setValue(
              target.checked ? 'denied' : 'granted',
            )
          }
        />
        Deny notification permission
      </label>
      <button onClick={device.runBackgroundRefresh}>
        Run background refresh
      </button>
    </aside>
  );
}
