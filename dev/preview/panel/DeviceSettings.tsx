import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import {
  createDeviceControlStore,
  type DeviceControls,
  sendDeviceCommand,
} from '../deviceControls';
import { NumberInput, Select, Toggle } from './inputs';

export function DeviceSettings({
  deviceName,
  label,
}: {
  deviceName: string;
  label: string;
}): ReactNode {
  const [store] = useState(() => createDeviceControlStore(deviceName));
  const controls = useStore(store);
  const { position, notifications } = controls;

  function bindControl<Name extends keyof DeviceControls>(
    name: Name,
  ): { value: DeviceControls[Name]; onChange(value: DeviceControls[Name]): void } {
    return { value: controls[name], onChange: value => store.setState({ [name]: value }) };
  }

  return (
    <section aria-label={label}>
      <h2>{label}</h2>
      <Toggle label="Airplane mode" {...bindControl('isAirplaneMode')} />
      <Select
        label="Network"
        options={{ cellular: 'Cellular', wifi: 'Wi-Fi' }}
        {...bindControl('connectionType')}
      />
      <Select
        label="Server failure"
        options={{
          none: 'None',
          unavailable: '503 error',
          captive_portal: 'Wi-Fi login page',
          no_response: 'No response',
        }}
        {...bindControl('serverFailure')}
      />
      <Select
        label="Location permission"
        options={{
          granted: 'Granted',
          approximate: 'Approximate',
          denied: 'Denied',
          disabled: 'Switched off',
        }}
        {...bindControl('locationPermission')}
      />
      <Toggle label="GPS fix" {...bindControl('hasFix')} />
      <div className="row">
        <NumberInput
          label="Latitude"
          min={-90}
          max={90}
          value={position.lat}
          onChange={lat => store.setState({ position: { ...position, lat } })}
        />
        <NumberInput
          label="Longitude"
          min={-180}
          max={180}
          value={position.lng}
          onChange={lng => store.setState({ position: { ...position, lng } })}
        />
        <NumberInput label="Accuracy (m)" min={1} max={10_000} {...bindControl('accuracyM')} />
      </div>
      <Toggle label="App in the background" {...bindControl('isInBackground')} />
      <Toggle label="Storage full" {...bindControl('isDiskFull')} />
      <Toggle label="Notifications allowed" {...bindControl('hasNotificationPermission')} />
      <Toggle label="Mapbox token (on reload)" {...bindControl('hasMapboxToken')} />
      <div className="row">
        <button
          className="command"
          onClick={() => sendDeviceCommand(deviceName, { type: 'background_wake' })}
        >
          Run background sync
        </button>
        <button
          className="command"
          onClick={() => sendDeviceCommand(deviceName, { type: 'push_message' })}
        >
          Inject push message
        </button>
      </div>
      {notifications.map(({ id, title, body, target }) => (
        <button
          key={id}
          className="notification"
          onClick={() => {
            store.setState({ notifications: notifications.filter(other => other.id !== id) });
            sendDeviceCommand(deviceName, { type: 'notification_press', target });
          }}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </section>
  );
}
