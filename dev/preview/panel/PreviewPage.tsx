import { type ReactNode, useState } from 'react';
import { DeviceSettings } from './DeviceSettings';
import { Toggle } from './inputs';
import { TestLogins } from './TestLogins';

const SECOND_PHONE_KEY = 'reliefmark:panel:hasSecondPhone';
const PHONES = [
  { deviceName: 'phone-1', label: 'Phone 1' },
  { deviceName: 'phone-2', label: 'Phone 2' },
];

export function PreviewPage(): ReactNode {
  const [hasSecondPhone, setHasSecondPhone] = useState(
    localStorage.getItem(SECOND_PHONE_KEY) === 'true',
  );
  const [isWideWindow] = useState(() => matchMedia('(min-width: 820px)').matches);
  const phones = PHONES.slice(0, hasSecondPhone ? 2 : 1);

  function toggleSecondPhone(isShown: boolean): void {
    localStorage.setItem(SECOND_PHONE_KEY, String(isShown));
    setHasSecondPhone(isShown);
  }

  return (
    <div className="page">
      <details className="panel" open={isWideWindow}>
        <summary>
          <h1>Reliefmark dev panel</h1>
        </summary>
        <TestLogins />
        <section>
          <Toggle label="Second phone" value={hasSecondPhone} onChange={toggleSecondPhone} />
        </section>
        {phones.map(phone => (
          <DeviceSettings key={phone.deviceName} {...phone} />
        ))}
      </details>
      <main>
        {phones.map(({ deviceName, label }) => (
          <figure key={deviceName}>
            <iframe title={label} src={`./device.html?device=${deviceName}`} />
            <figcaption>{label}</figcaption>
          </figure>
        ))}
      </main>
    </div>
  );
}
